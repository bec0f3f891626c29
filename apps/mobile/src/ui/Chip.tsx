import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { GUTTER, radius, space, TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { Link } from './Link';
import type { LinkTarget } from './link-target';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FaceProps {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
}

function Face({ label, icon, selected }: FaceProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'background' : 'text';
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text preset="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

interface Props extends FaceProps {
  onPress: () => void;
  /** With `selected` it is a checkbox, unless it is one of a set, or a button that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  ...face
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : !!selected}
      onPress={onPress}
      style={useStyles().target}
    >
      <Face {...face} selected={selected} />
    </Touchable>
  );
}

export function LinkChip({ to, ...face }: FaceProps & { to: LinkTarget }): ReactNode {
  return (
    <Link to={to} style={useStyles().target}>
      <Face {...face} />
    </Link>
  );
}

interface RowProps {
  children: ReactNode;
  /** Wraps inside its parent's margins. Otherwise it scrolls from edge to edge, and brings its own margins. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: RowProps): ReactNode {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: space.xs },
  scrolled: { alignItems: 'center', gap: space.sm, paddingHorizontal: GUTTER },
}));
