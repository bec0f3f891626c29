import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { Inset } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/use-announcement';

import { useHighlightColours } from '../controls/ColourChoice';
import { useReader, useSession } from '../session-context';
import { placeName } from '../wording';
import { PanelList } from './PanelList';

const TYPING_PAUSE_MS = 350;
const MAX_QUERY_LENGTH = 100;

export function SearchPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const { search, go } = useSession();
  const { query, hits, state } = useReader((reader) => reader.search);
  const contents = useReader((reader) => reader.contents);
  const { yellow } = useHighlightColours();
  const [typed, setTyped] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => search(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search, typed]);

  const count = hits.length;
  const summary =
    state === 'complete' && count === 0 ? t('reader.search.none') : t(`reader.search.${state}`, { count });
  useAnnouncement(query && state !== 'searching' ? summary : undefined);

  return (
    <Sheet open scroll={false} title={t('reader.search.title')} onClose={onClose}>
      <Inset gap="sm" style={styles.form}>
        <TextField
          label={t('reader.search.field')}
          hideLabel
          placeholder={t('reader.search.field')}
          icon={Search}
          autoFocus={query === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
        <Text role="status" preset="caption" color="muted">
          {query && summary}
        </Text>
      </Inset>
      <PanelList
        key={query}
        data={hits}
        keyExtractor={({ cfi }) => cfi}
        renderItem={({ item: hit }) => (
          <Touchable onPress={() => go({ passage: hit, underline: true })} style={styles.hit}>
            <Text preset="caption" color="muted" numberOfLines={1}>
              {placeName(contents, hit.progress)}
            </Text>
            <Text preset="prose" numberOfLines={3}>
              {hit.before}
              <Text preset="prose" style={{ backgroundColor: yellow }}>
                {hit.match}
              </Text>
              {hit.after}
            </Text>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: space.xs },
  hit: { gap: space.xs, paddingVertical: space.md },
});
