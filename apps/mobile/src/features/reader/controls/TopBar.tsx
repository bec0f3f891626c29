import { compareCfi } from '@bookstore/reader/cfi';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListIcon from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { goBack, withAccount } from '@/navigation/navigate';
import { useScreenReader } from '@/platform/screen-reader';
import { space, TARGET } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { inWholeBook } from '../progress';
import { useReader, useSession, useShownPage, WithPage } from '../session-context';
import { addMark, editMark, useMarks } from '../sync/marks';

function BookmarkButton({ hidesUnlessSet }: { hidesUnlessSet: boolean }): ReactNode {
  const { t } = useI18n();
  const { book, location } = useShownPage();
  const marks = useMarks(book.id);

  const { cfi, lastCfi, excerpt } = location;
  const here = marks.filter(
    (mark) => !mark.endCfi && compareCfi(mark.cfi, cfi) >= 0 && compareCfi(mark.cfi, lastCfi) <= 0,
  );
  if (here.length > 0) {
    const remove = (): void => here.forEach((mark) => editMark(mark, { removed: true }));
    return (
      <IconButton icon={Bookmark} label={t('reader.removeBookmark')} color="accent" filled onPress={remove} />
    );
  }
  const progress = inWholeBook(book, location);
  const add = (): void =>
    void addMark({ bookId: book.id, cfi, endCfi: null, excerpt, progress, colour: 'yellow' });
  return (
    !hidesUnlessSet && (
      <IconButton icon={Bookmark} label={t('reader.addBookmark')} onPress={() => withAccount(add)} />
    )
  );
}

/** The controls, or while reading, the chapter's name. Both take the same room, so the page never moves. */
export const TopBar = memo(function TopBar(): ReactNode {
  const { t } = useI18n();
  const { store, showPanel } = useSession();
  const isSpoken = useScreenReader();
  const showsControls = useReader((state) => state.showsControls) || isSpoken;
  const runningHead = useReader(({ book, contents, location, showsControls }) =>
    showsControls ? '' : contents[location?.chapter ?? -1]?.label || book?.title,
  );

  if (!showsControls) {
    return (
      <Row style={styles.bar}>
        <Touchable
          aria-label={t('reader.showControls')}
          onPress={() => store.setState({ showsControls: true })}
          style={styles.runningHead}
        >
          <Text preset="overline" color="muted" align="center" numberOfLines={1}>
            {runningHead}
          </Text>
        </Touchable>
        <Column style={styles.corner}>
          <WithPage>
            <BookmarkButton hidesUnlessSet />
          </WithPage>
        </Column>
      </Row>
    );
  }

  return (
    <Row style={styles.bar}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      <Column grow />
      <IconButton
        icon={Search}
        label={t('reader.search.title')}
        onPress={() => showPanel({ name: 'search' })}
      />
      <Column style={styles.slot}>
        <WithPage>
          <BookmarkButton hidesUnlessSet={false} />
        </WithPage>
      </Column>
      <IconButton
        icon={ListIcon}
        label={t('reader.contents.title')}
        onPress={() => showPanel({ name: 'contents' })}
      />
      <IconButton
        icon={ALargeSmall}
        label={t('reader.appearance.title')}
        onPress={() => showPanel({ name: 'appearance' })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { height: TARGET + space.xs, paddingHorizontal: space.sm },
  runningHead: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: TARGET },
  corner: { position: 'absolute', right: space.sm },
  slot: { width: TARGET },
});
