import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { Text } from './Text';

export const tones = {
  info: { ground: 'sunken', ink: 'muted' },
  success: { ground: 'successSoft', ink: 'success' },
  warning: { ground: 'accentSoft', ink: 'accent' },
  error: { ground: 'accentSoft', ink: 'danger' },
} as const;

export type Tone = keyof typeof tones;

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactNode {
  const { ground, ink } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View style={{ flexDirection: 'row', flexShrink: 1 }}>
      <View
        style={{
          flexShrink: 1,
          paddingHorizontal: space.xs + space.xxs,
          borderRadius: radius.sm,
          backgroundColor,
        }}
      >
        <Text preset="captionStrong" color={ink} style={{ fontSize: 12, lineHeight: 20 }}>
          {label}
        </Text>
      </View>
    </View>
  );
}
