import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorRole } from '@/theme/theme';
import { radius } from '@/theme/tokens';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ value, label, color = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors[color] }} />
    </View>
  );
}
