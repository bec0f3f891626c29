import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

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
  /** Leaves room for what follows it. */
  compact?: boolean;
  title: string;
  message?: string;
  action?: Action;
  /** Further ways on, under the action. */
  children?: ReactNode;
}

/** Says what to do next. It stands at the same height in a list as on a bare screen. */
export function EmptyState({ icon, isSuccess, compact, title, message, action, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingTop = useWindowDimensions().height * (compact ? 0.02 : 0.11);
  return (
    <Column gap="xl" align="center" style={[styles.state, { paddingTop }]}>
      <View style={[styles.disc, isSuccess && styles.success]}>
        <Icon icon={icon} color={isSuccess ? 'success' : 'accent'} size={32} />
      </View>
      <Column gap="sm" style={styles.words}>
        <Text preset="heading" heading={2} textBreakStrategy="balanced" style={styles.balanced}>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" textBreakStrategy="balanced" style={styles.balanced}>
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
  state: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: space.xl },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  success: { backgroundColor: colors.successSoft },
  action: { minWidth: 160, maxWidth: '100%' },
  words: { width: '100%', maxWidth: 340 },
  // Lines of even length, with no word left alone on the last.
  balanced: { ...(Platform.OS === 'web' && { textWrap: 'balance' }), textAlign: 'center' },
}));
