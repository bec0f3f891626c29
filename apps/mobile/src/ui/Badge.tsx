import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Text preset="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: space.xs + space.xxs, borderRadius: radius.sm },
  label: { fontSize: 12, lineHeight: 20 },
});
