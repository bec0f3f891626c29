import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { useProfile } from './profile';

/** Who is signed in, or the invitation to sign in. */
export function AccountCard(): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const account = useAccount();
  const name = useProfile().data?.displayName;

  if (!account) {
    return (
      <Card>
        <Text preset="heading" heading={2}>
          {t('account.home.guestTitle')}
        </Text>
        <Text color="muted">{t('account.home.guestMessage')}</Text>
        <Button label={t('common.signIn')} onPress={() => withAccount()} />
      </Card>
    );
  }

  return (
    <Link accessibilityHint={t('account.profile.title')} to={['Profile']}>
      <Card>
        <Row gap="lg">
          {!isLargeText && (
            <View aria-hidden style={styles.initial}>
              <Text preset="title" color="accent" allowFontScaling={false}>
                {[...(name || account.email)][0]?.toUpperCase()}
              </Text>
            </View>
          )}
          <Column gap="xxs" grow>
            <Text preset="heading">{name || t('account.profile.title')}</Text>
            <Text preset="caption" color="muted" numberOfLines={1}>
              {account.email}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </Row>
      </Card>
    </Link>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  initial: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
}));
