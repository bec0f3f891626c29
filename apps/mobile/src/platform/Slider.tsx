import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { TARGET } from '@/theme/tokens';

import type { SliderProps } from './slider-props';

export function Slider({ label, value, valueText, inverted, onSlide, onRelease }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      inverted={inverted}
      tapToSeek
      onValueChange={onSlide}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ flex: 1, height: TARGET }}
    />
  );
}
