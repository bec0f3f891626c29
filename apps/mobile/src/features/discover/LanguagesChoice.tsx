import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';

import { languageNames } from '@/i18n/language-names';
import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { readingLanguages } from './languages';

function LanguagesChoice({
  opener,
}: {
  opener: (summary: string, onPress: () => void, isNarrowed: boolean) => ReactNode;
}): ReactNode {
  const { t, languageName } = useI18n();
  const chosen = useStored(readingLanguages);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const toggle = (code: string): void =>
    readingLanguages.set(
      chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code],
    );

  return (
    <>
      {opener(
        chosen.map(languageName).join(', ') || t('discover.allLanguages'),
        () => setOpen(true),
        chosen.length > 0,
      )}
      <Sheet
        open={isOpen}
        onClose={close}
        title={t('discover.languages')}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <Text color="muted">{t('discover.languagesHint')}</Text>
        <ChipRow wrap>
          <Chip
            label={t('discover.allLanguages')}
            selected={chosen.length === 0}
            onPress={() => readingLanguages.set([])}
          />
          {Object.keys(languageNames).map((code) => (
            <Chip
              key={code}
              label={languageName(code)}
              selected={chosen.includes(code)}
              onPress={() => toggle(code)}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}

export function LanguagesRow(): ReactNode {
  const { t } = useI18n();
  return (
    <LanguagesChoice
      opener={(summary, onPress) => (
        <ListRow icon={Languages} title={t('discover.languages')} detail={summary} onPress={onPress} />
      )}
    />
  );
}

/** Goes over each list that the choice narrows, so that a short list explains itself. */
export function LanguagesChip(): ReactNode {
  return (
    <LanguagesChoice
      opener={(summary, onPress, isNarrowed) => (
        <Chip role="button" icon={Languages} label={summary} selected={isNarrowed} onPress={onPress} />
      )}
    />
  );
}
