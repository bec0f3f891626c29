import { type Locale, locales, type Localised } from '@bookstore/domain/locales';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { localeChoice } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { OptionCard } from '@/ui/OptionCard';
import { Sheet } from '@/ui/Sheet';

/** Each in its own language, so that anyone can find theirs. */
const OWN_NAMES: Localised = { et: 'Eesti', en: 'English', ru: 'Русский' };

export function LanguageRow(): ReactNode {
  const { t, locale } = useI18n();
  const choice = useStored(localeChoice);
  const [isOpen, setOpen] = useState(false);
  const title = t('account.home.language');

  function choose(chosen: Locale | null): void {
    localeChoice.set(chosen);
    setOpen(false);
  }

  return (
    <>
      <ListRow icon={Globe} title={title} value={OWN_NAMES[locale]} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={title}>
        <Column role="radiogroup" aria-label={title} gap="sm">
          {[...locales, null].map((option) => (
            <OptionCard
              key={option ?? 'device'}
              title={option ? OWN_NAMES[option] : t('account.home.deviceLanguage')}
              selected={option === choice}
              onPress={() => choose(option)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
