import type { Selected } from '@bookstore/reader/messages';
import type { HighlightColour } from '@bookstore/reader/settings';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { SampleEnd } from '@/features/billing/SampleEnd';
import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { inWholeBook } from '../progress';
import { useReader, useSession, useShownPage } from '../session-context';
import { addMark } from '../sync/marks';
import { answerOffers, furtherOn, usePositions } from '../sync/positions';
import { percent } from '../wording';
import { ColourChoice } from './ColourChoice';

function Card({ onClose, children }: { onClose?: () => void; children: ReactNode }): ReactNode {
  const { t } = useI18n();
  return (
    <Row gap="xs" style={useStyles().card}>
      {children}
      {onClose && <IconButton icon={X} color="muted" label={t('reader.dismiss')} onPress={onClose} />}
    </Row>
  );
}

function SelectionActions({ selection }: { selection: Selected }): ReactNode {
  const { t } = useI18n();
  const { store, send, showPanel } = useSession();
  const { book, location } = useShownPage();

  const highlight = (colour: HighlightColour, then?: (id: string) => void): void =>
    withAccount(() => {
      const joined = selection.joins[colour];
      const { cfi, endCfi, text } = joined ?? selection;
      const progress = inWholeBook(book, location);
      const id = addMark({ bookId: book.id, cfi, endCfi, excerpt: text, progress, colour }, joined?.ids);
      send({ type: 'deselect' });
      store.setState({ selection: null });
      then?.(id);
    });

  return (
    <Card>
      <ColourChoice onChange={(colour) => highlight(colour)} />
      <Button
        variant="quiet"
        compact
        icon={NotebookPen}
        label={t('reader.highlight.note')}
        onPress={() => highlight('yellow', (id) => showPanel({ name: 'highlight', id }))}
      />
    </Card>
  );
}

/** What floats over the foot of the page: one thing at a time, the most pressing first. */
export function Prompts({ scrolls }: { scrolls: boolean }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { store, send, go } = useSession();
  const { book, location } = useShownPage();
  const selection = useReader((state) => state.selection);
  const isPastEnd = useReader((state) => state.isPastEnd);
  const positions = usePositions();

  const further = furtherOn(positions, book.id, location.lastCfi);
  const next = { label: t('reader.nextChapter'), onPress: () => send({ type: 'turn', step: 1 }) };
  const isSample = book.sampleShare !== null;
  const hasNext = !location.atBookEnd || isSample;
  let prompt: ReactNode = null;

  if (selection) {
    prompt = <SelectionActions selection={selection} />;
  } else if (isSample && isPastEnd) {
    prompt = (
      <Column style={[styles.card, styles.wide, styles.offer]}>
        <SampleEnd bookId={book.id} />
        <Column style={styles.corner}>
          <IconButton
            icon={X}
            color="muted"
            label={t('reader.dismiss')}
            onPress={() => store.setState({ isPastEnd: false })}
          />
        </Column>
      </Column>
    );
  } else if (further) {
    const jump = (): void => {
      answerOffers(book.id);
      go({ cfi: further.cfi });
    };
    prompt = (
      <Card onClose={() => answerOffers(book.id)}>
        <Text role="status" preset="caption" style={styles.words}>
          {t('reader.furtherOn', { percent: percent(further.progress) })}
        </Text>
        <Button variant="quiet" compact label={t('reader.goThere')} onPress={jump} />
      </Card>
    );
  } else if (location.layout === 'unreadable') {
    prompt = (
      <Column style={styles.wide}>
        <Banner tone="warning" text={t('reader.failure.chapter')} action={hasNext ? next : undefined} />
      </Column>
    );
  } else if (scrolls && location.layout === 'reflowable' && location.atSectionEnd && hasNext) {
    prompt = <Button {...next} variant="secondary" compact />;
  }

  return (
    <Column align="center" style={styles.dock}>
      {prompt}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.xs,
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 12px ${colors.line}`,
  },
  wide: { width: 480, maxWidth: '100%' },
  offer: { paddingHorizontal: space.lg, paddingTop: space.xxl, paddingBottom: space.md },
  corner: { position: 'absolute', top: 0, right: 0 },
  words: { padding: space.sm },
}));
