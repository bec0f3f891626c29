import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const CHOICE_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything that can be tapped. It dims while pressed, and is a button unless told otherwise. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }: Props): ReactNode {
  // react-native-web lets Space press buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...(Platform.OS === 'web' && CHOICE_ROLES.has(role) && { onKeyDown })}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
