import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';

import { languageNames } from '@/i18n/language-names';
import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Chip } from '@/ui/Chip';
import { ListRow } from '@/ui/ListRow';
import { ManyChoiceSheet } from '@/ui/ManyChoiceSheet';

import { readingLanguages } from './languages';

function LanguagesChoice({
  opener,
}: {
  opener: (summary: string, onPress: () => void, isNarrowed: boolean) => ReactNode;
}): ReactNode {
  const { t, languageName } = useI18n();
  const chosen = useStored(readingLanguages);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      {opener(
        chosen.map(languageName).join(', ') || t('discover.allLanguages'),
        () => setOpen(true),
        chosen.length > 0,
      )}
      <ManyChoiceSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t('discover.languages')}
        hint={t('discover.languagesHint')}
        anyLabel={t('discover.allLanguages')}
        options={Object.keys(languageNames).map((code) => ({ value: code, label: languageName(code) }))}
        chosen={chosen}
        onChange={readingLanguages.set}
      />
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
