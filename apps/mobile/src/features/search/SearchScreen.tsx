import { MAX_QUERY_LENGTH } from '@bookstore/domain/api/search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { space } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Inset, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { useIsDrawn } from '@/ui/use-is-drawn';

import { FilterBar, type Refinement } from './FilterBar';
import { rememberSearch } from './recent';
import { SearchResults } from './SearchResults';
import { useSearchText } from './use-search-text';

export function SearchScreen({ params }: ScreenProps<{ q?: string } | undefined>): ReactNode {
  const { t } = useI18n();
  const q = params?.q ?? '';
  const [text, setText] = useSearchText(q);
  const [refinement, setRefinement] = useState<Refinement>({});
  const box = useRef<TextInput>(null);
  const isDrawn = useIsDrawn();
  // Reading the limit builds the search's schemas, which the first frame can do without.
  const isTooLong = isDrawn && [...q].length > MAX_QUERY_LENGTH;

  function search(query: string): void {
    setText(query);
    rememberSearch(query);
  }

  function clear(): void {
    setText('');
    box.current?.focus();
  }

  return (
    <Screen pageTitle={t('tabs.Search')} scroll={false} instant>
      <Inset style={{ paddingTop: space.lg, paddingBottom: space.sm }}>
        <TextField
          ref={box}
          role="searchbox"
          label={t('tabs.Search')}
          hideLabel
          placeholder={t('search.placeholder')}
          icon={Search}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => search(text.trim())}
          error={isTooLong ? t('errors.query_too_long') : undefined}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          trailing={
            <Row>
              {text !== '' && (
                <IconButton icon={X} color="muted" label={t('search.clearText')} onPress={clear} />
              )}
              <IconButton icon={ScanBarcode} label={t('scan.title')} onPress={() => open('Scan')} />
            </Row>
          }
        />
      </Inset>
      {isDrawn && <FilterBar value={refinement} onChange={setRefinement} />}
      {isDrawn && !isTooLong && (
        <SearchResults
          q={q}
          refinement={refinement}
          onSearch={search}
          onClearFilters={() => setRefinement({ sort: refinement.sort })}
        />
      )}
    </Screen>
  );
}
