import { brand } from '@bookstore/domain/brand';
import FileText from 'lucide-react-native/icons/file-text';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { getConfig } from '@/api/config';
import { AlertToggles } from '@/features/alerts/AlertToggles';
import { InboxButton } from '@/features/alerts/InboxButton';
import { LanguagesRow } from '@/features/discover/LanguagesChoice';
import { ShakeToggle } from '@/features/shake/ShakeToggle';
import { useI18n } from '@/i18n/use-i18n';
import { phoneLink } from '@/platform/external-link';
import { useAccount } from '@/session/account';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';

import { AccountCard } from './AccountCard';
import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';

const { contact } = brand;

function HelpRows(): ReactNode {
  const { t } = useI18n();

  return (
    <RowGroup title={t('account.home.help')}>
      <ListRow icon={MessageSquare} title={t('feedback.title')} to={['Feedback']} />
      <ListRow
        icon={Mail}
        title={t('account.home.write')}
        detail={contact.email}
        to={`mailto:${contact.email}`}
      />
      <ListRow
        icon={Phone}
        title={t('account.home.call')}
        detail={contact.phone}
        to={phoneLink(contact.phone)}
      />
      <ListRow icon={FileText} title={t('account.home.terms')} to={contact.termsUrl} />
      <ListRow icon={ShieldCheck} title={t('account.home.privacy')} to={contact.privacyUrl} />
    </RowGroup>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useI18n();
  const account = useAccount();

  return (
    <Screen title={t('tabs.Account')} actions={<InboxButton />}>
      <AccountCard />
      <RowGroup>
        <ListRow icon={Package} title={t('account.home.orders')} to={['Orders']} />
        <ListRow icon={LibraryBig} title={t('account.home.library')} to={['Library']} />
        <ListRow icon={Store} title={t('account.home.stores')} to={['Stores']} />
      </RowGroup>
      {account && <AlertToggles />}
      <RowGroup title={t('account.home.settings')}>
        <LanguageRow />
        <LanguagesRow />
        <ShakeToggle />
      </RowGroup>
      <HelpRows />
      {account && <SignOutButton />}
      {getConfig().sandbox && <Banner title={t('account.home.demo')} text={t('account.home.demoMessage')} />}
    </Screen>
  );
}
