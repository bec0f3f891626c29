import { createShakeDetector } from '@bookstore/domain/shake';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { currentRouteOptions } from '@/navigation/navigate';
import { watchMotion } from '@/platform/motion';
import { useStored } from '@/storage/stored';

import { shakeEnabled, showNewDeals } from './shake';

const onForegroundChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Runs the sensor only while shaking is turned on and the app is in the foreground. */
export function ShakeBackground(): null {
  const isEnabled = useStored(shakeEnabled);
  const isInForeground = useSyncExternalStore(onForegroundChange, () => focusManager.isFocused());

  useEffect(() => {
    if (!isEnabled || !isInForeground) return;
    const completesShake = createShakeDetector();
    return watchMotion((sample) => {
      if (completesShake(sample) && !currentRouteOptions()?.noShake) showNewDeals();
    });
  }, [isEnabled, isInForeground]);

  return null;
}
