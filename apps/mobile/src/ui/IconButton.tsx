import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, type ColorRole } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. With a badge, put the count in it. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  filled?: boolean;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, filled, badge = 0, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, props.disabled && styles.disabled]}>
      <Icon icon={icon} color={color} filled={filled} size={24} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text preset="captionStrong" color="onAccent" allowFontScaling={false} style={styles.count}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: space.xxs,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, lineHeight: 18 },
}));
