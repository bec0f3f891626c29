import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { fonts } from '@/platform/fonts';
import { makeStyles, useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box, whose placeholder says enough. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * iOS brings the caret above the keyboard by moving the nearest thing that scrolls, so there a box of several lines
 * must not scroll itself. Elsewhere a box left to grow would carry the caret under the keyboard.
 */
const GROWS = Platform.OS === 'ios';

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text preset="captionStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          {...(Platform.OS === 'web' && { 'aria-invalid': !!error, 'aria-describedby': note && noteId })}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          // Android paints a selection in the very colour given, which would hide the text.
          selectionColor={Platform.OS === 'android' ? `${colors.accent}55` : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          // Otherwise the keyboard drops and rises again between two fields.
          submitBehavior={input.enterKeyHint === 'next' ? 'submit' : undefined}
          scrollEnabled={input.multiline && !GROWS}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="muted"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!note && (
        <Text
          id={noteId}
          preset="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md + space.xxs,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.danger },
  input: {
    ...fonts.sans,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, maxHeight: GROWS ? undefined : 200, textAlignVertical: 'top' },
}));
