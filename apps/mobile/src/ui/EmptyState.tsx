import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/theme';
import { GUTTER, radius, space } from '@/theme/tokens';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  /** For something that went well. */
  isSuccess?: boolean;
  title: string;
  message?: string;
  action?: Action;
  /** Further ways on, under the action. */
  children?: ReactNode;
}

/** Stands in the middle of the room it is given, and says what to do next. */
export function EmptyState({ icon, isSuccess, title, message, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" align="center" justify="center" style={styles.state}>
      <View style={[styles.disc, isSuccess && styles.success]}>
        <Icon icon={icon} color={isSuccess ? 'success' : 'accent'} size={32} />
      </View>
      <Column gap="sm" style={styles.words}>
        <Text preset="heading" heading={2} align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: space.xxxl },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  success: { backgroundColor: colors.successSoft },
  action: { minWidth: 160, maxWidth: '100%' },
  words: { width: '100%', maxWidth: 340 },
}));
