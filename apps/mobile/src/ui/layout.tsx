import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { styleVariants } from '@/theme/style-variants';
import { useTheme } from '@/theme/theme';
import { GUTTER, space, type Space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const flow = styleVariants(
  (
    gap?: Space,
    align?: Props['align'],
    justify?: Props['justify'],
    wrap?: boolean,
    grow?: boolean,
  ): ViewStyle => ({
    ...(gap && { gap: space[gap] }),
    alignItems: align,
    justifyContent: justify,
    ...(wrap && { flexWrap: 'wrap' }),
    ...(grow && { flex: 1 }),
  }),
);

export function Column({ gap, align, justify, wrap, grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[flow(gap, align, justify, wrap, grow), style]} />;
}

export function Row({ gap, align = 'center', justify, wrap, grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.row, flow(gap, align, justify, wrap, grow), style]} />;
}

/** Adds the screen's side margins. */
export function Inset({ style, ...props }: Props): ReactNode {
  return <Column {...props} style={[styles.inset, style]} />;
}

const line = styleVariants((backgroundColor: string) => ({ height: 1, backgroundColor }));

export function Divider(): ReactNode {
  return <View style={line(useTheme().colors.line)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  inset: { paddingHorizontal: GUTTER },
});
