import NativeSlider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { TARGET } from '@/theme/tokens';

import type { SliderProps } from './slider-props';

export function Slider({ label, value, valueText, inverted, onSlide, onRelease }: SliderProps): ReactNode {
  const { colors } = useTheme();
  // A new `value` moves the native thumb, which would fight the finger that is dragging it.
  const [grabbedAt, setGrabbedAt] = useState<number | null>(null);
  // A tap's three events can all arrive before the next render.
  const isHeld = useRef(false);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={grabbedAt ?? value}
      inverted={inverted}
      tapToSeek
      // A screen reader or a keyboard moves the thumb without grabbing it or letting go.
      onValueChange={(moved) => (isHeld.current ? onSlide : onRelease)(moved)}
      onSlidingStart={(grabbed) => {
        isHeld.current = true;
        setGrabbedAt(grabbed);
      }}
      onSlidingComplete={(released) => {
        isHeld.current = false;
        setGrabbedAt(null);
        onRelease(released);
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ flex: 1, height: TARGET }}
    />
  );
}
