import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { makeStyles, useTheme } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'danger' } as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof inks;
  icon?: LucideIcon;
  /** Shows a spinner and ignores taps. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  grow,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = disabled ? 'muted' : inks[variant];

  return (
    <Touchable
      {...props}
      disabled={!!disabled || !!loading}
      aria-busy={loading}
      style={[
        styles.button,
        styles[variant],
        disabled && variant !== 'quiet' && styles.disabled,
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={19} />
      )}
      <Text preset="label" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  quiet: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.sunken },
  compact: { minHeight: TARGET },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
