import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { lightTheme, useTheme } from '@/theme/theme';

/** The system's switch, as a picture of a value. The row around it takes the taps. */
export function SwitchFace({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      value={isOn}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={lightTheme.colors.surface}
    />
  );
}
