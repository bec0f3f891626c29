import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column } from './layout';
import { Link } from './Link';
import type { LinkTarget } from './link-target';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  iconColor?: ColorRole;
  /** The current setting, or a short figure. */
  value?: string;
  /** Replaces the chevron; null leaves it out. */
  trailing?: ReactNode;
  destructive?: boolean;
  to?: LinkTarget;
  onPress?: () => void;
  /** Makes the whole row a switch. */
  checked?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor = 'muted',
  value,
  trailing,
  destructive,
  to,
  onPress,
  checked,
  disabled,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} color={destructive ? 'danger' : iconColor} />}
      <Column gap="xxs" style={styles.words}>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {!!detail && (
          <Text preset="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text preset="caption" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined
        ? !!(to ?? onPress) && <Icon icon={ChevronRight} color="muted" size={20} />
        : trailing}
    </>
  );

  if (to) {
    return (
      <Link to={to} style={styles.row}>
        {content}
      </Link>
    );
  }
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    // Room for the keyboard's ring.
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
});
