import type { Mark } from '@bookstore/domain/api/reading';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { useHighlightColours } from '../controls/ColourChoice';
import { useReader, useSession, useShownPage } from '../session-context';
import { useMarks } from '../sync/marks';
import { placeName } from '../wording';
import { PanelList } from './PanelList';
import { removeMark } from './remove-mark';

function MarkRow({ mark }: { mark: Mark }): ReactNode {
  const { t } = useI18n();
  const { go } = useSession();
  const { book } = useShownPage();
  const contents = useReader((state) => state.contents);
  const colours = useHighlightColours();
  const { cfi, endCfi, excerpt, note, colour } = mark;

  return (
    <Row gap="sm">
      <Touchable
        onPress={() => go(endCfi ? { passage: { cfi, endCfi }, underline: false } : { cfi })}
        style={styles.words}
      >
        <Text preset="caption" color="muted" numberOfLines={1}>
          {placeName(contents, Math.min(1, mark.progress / (book.sampleShare ?? 1)))}
        </Text>
        {!!excerpt && (
          <Text preset="prose" numberOfLines={endCfi ? 4 : 2}>
            <Text preset="prose" style={!!endCfi && { backgroundColor: colours[colour] }}>
              {excerpt}
            </Text>
          </Text>
        )}
        {!!note && <Text numberOfLines={6}>{note}</Text>}
      </Touchable>
      <IconButton icon={Trash} color="muted" label={t('common.remove')} onPress={() => removeMark(mark)} />
    </Row>
  );
}

export function MarkList({ kind }: { kind: 'bookmarks' | 'highlights' }): ReactNode {
  const { t } = useI18n();
  const marks = useMarks(useShownPage().book.id);
  const shown = marks.filter(({ endCfi }) => (endCfi === null) === (kind === 'bookmarks'));
  if (shown.length === 0) {
    return (
      <EmptyState
        icon={kind === 'bookmarks' ? Bookmark : Highlighter}
        title={t(`reader.contents.empty.${kind}`)}
        message={t(`reader.contents.how.${kind}`)}
      />
    );
  }
  return (
    <PanelList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MarkRow mark={item} />}
    />
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs, paddingVertical: space.md } });
