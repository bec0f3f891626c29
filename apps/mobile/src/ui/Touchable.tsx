import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { pressByKey } from './keyboard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function dimmedWhilePressed(style: StyleProp<ViewStyle>): PressableProps['style'] {
  return ({ pressed }) => [style, pressed && styles.pressed];
}

/** The base of everything that can be tapped. It dims while pressed, and is a button unless told otherwise. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...(!disabled && pressByKey(role, onPress))}
      {...props}
      style={dimmedWhilePressed(style)}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
