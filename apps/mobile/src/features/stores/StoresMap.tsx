import type { Store } from '@bookstore/domain/api/stores';
import { Suspense, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { lazyScreen } from '@/navigation/route';
import type { PinMapProps } from '@/platform/map/pins';
import { makeStyles } from '@/theme/theme';
import { GUTTER, radius, space } from '@/theme/tokens';
import { useColumn } from '@/ui/column';

const PinMap = lazyScreen<PinMapProps>(async () => {
  const loaded = await import('@/platform/map/PinMap');
  return function LoadedMap({ params }) {
    return <loaded.PinMap {...params} />;
  };
});

const LOAD_DEADLINE_MS = 30_000;
const nothing = (): null => null;

/** Takes no room if the map cannot be shown, so that the list stands alone. */
export function StoresMap({
  stores,
  onPress,
}: {
  stores: readonly Store[];
  onPress: (id: string) => void;
}): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const height = Math.min(useColumn().width * 0.66, useWindowDimensions().height * 0.34);
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const onLoad = useCallback(() => setState('shown'), []);
  const onFail = useCallback(() => setState('failed'), []);
  const pins = useMemo(
    () => stores.map(({ id, town, lat, lng }) => ({ id, label: town, lat, lng })),
    [stores],
  );

  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(onFail, LOAD_DEADLINE_MS);
    return () => clearTimeout(timer);
  }, [state, onFail]);

  if (state === 'failed') return null;
  return (
    <CrashBoundary frame={nothing}>
      <View aria-busy={state === 'loading'} style={[styles.map, { height }]}>
        <Suspense>
          <PinMap params={{ label: t('stores.map'), pins, onPinPress: onPress, onLoad, onFail }} />
        </Suspense>
      </View>
    </CrashBoundary>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: {
    marginHorizontal: GUTTER,
    marginVertical: space.sm,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
}));
