import type { ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { styleVariants } from '@/theme/style-variants';
import { useTheme, type ColorRole } from '@/theme/theme';
import { typography, type Preset } from '@/theme/typography';

import { hyphenate } from './hyphenate';

interface Props extends TextProps {
  preset?: Preset;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const look = styleVariants((preset: Preset, color: string, textAlign: Props['align']) => ({
  ...typography[preset],
  color,
  textAlign,
  flexShrink: 1,
}));

/** A run inside a `Text`. It keeps whatever of its parent's look it does not change. */
export function Span({ color, style, ...props }: TextProps & { color?: ColorRole }): ReactNode {
  const { colors } = useTheme();
  return <NativeText {...props} style={[color && { color: colors[color] }, style]} />;
}

export function Text({
  preset = 'body',
  color = 'text',
  align,
  heading,
  numberOfLines,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  // Text with a size limit of its own has a fixed place. Any other gets more lines and more breaks as it grows.
  const isFixed = props.maxFontSizeMultiplier !== undefined || props.allowFontScaling === false;
  const scale = isFixed ? 1 : Math.min(2, PixelRatio.getFontScale());
  // Hyphens would be copied with a selection.
  const mayBreak = typeof children === 'string' && !props.selectable;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      android_hyphenationFrequency={scale > 1 ? 'normal' : undefined}
      numberOfLines={numberOfLines && Math.round(numberOfLines * Math.max(1, scale))}
      style={[look(preset, colors[color], align), style]}
    >
      {mayBreak ? hyphenate(children, scale) : children}
    </NativeText>
  );
}
