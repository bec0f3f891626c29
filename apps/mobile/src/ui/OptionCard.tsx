import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

interface Props {
  title: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  trailing?: ReactNode;
  disabled?: boolean;
}

/** One of several choices that each need a line of explanation. */
export function OptionCard({ title, detail, selected, icon, trailing, ...props }: Props): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={[styles.ring, selected && styles.dot]} />
      {icon && !isLargeText && <Icon icon={icon} color={selected ? 'accent' : 'muted'} />}
      <Column gap="xxs" grow>
        <Row wrap justify="space-between" style={styles.head}>
          <Text preset="label" color={props.disabled ? 'muted' : 'text'}>
            {title}
          </Text>
          {typeof trailing === 'string' ? <Text preset="label">{trailing}</Text> : trailing}
        </Row>
        {!!detail && (
          <Text preset="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  head: { columnGap: space.sm },
  selected: { borderColor: colors.accent },
  ring: { width: 20, height: 20, borderRadius: radius.pill, borderWidth: 1.5, borderColor: colors.outline },
  dot: { borderWidth: 6, borderColor: colors.accent },
}));
