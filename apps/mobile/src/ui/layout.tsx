import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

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

export function Column({ gap, align, justify, wrap, grow, style, ...props }: Props): ReactNode {
  const layout: ViewStyle = {
    ...(gap && { gap: space[gap] }),
    alignItems: align,
    justifyContent: justify,
    ...(wrap && { flexWrap: 'wrap' }),
    ...(grow && { flex: 1 }),
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: Props): ReactNode {
  return <Column align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}

/** Adds the screen's side margins. */
export function Inset({ style, ...props }: Props): ReactNode {
  return <Column {...props} style={[{ paddingHorizontal: GUTTER }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
