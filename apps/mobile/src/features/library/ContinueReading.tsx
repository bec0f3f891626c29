import type { ReactNode } from 'react';

import { useReadingProgress } from '@/features/reader/progress';
import { useWarmReader } from '@/features/reader/warm-up';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/Card';

import { useLibrary } from './queries';
import { FINISHED, ReadingLine } from './ReadingLine';
import { ShelfLink } from './ShelfLink';
import { sortShelf } from './sort';

/** Home is the app's first screen, and has its own work to finish first. */
const WARM_UP_AFTER_MS = 1500;

/** The unfinished book that was read last. */
export function ContinueReading(): ReactNode {
  const { t } = useI18n();
  const readings = useReadingProgress();
  const started = useLibrary().data?.items.filter(({ id }) => (readings[id]?.progress ?? 1) < FINISHED);
  const [book] = sortShelf(started ?? [], readings);
  useWarmReader(book !== undefined, WARM_UP_AFTER_MS);
  if (!book) return null;
  return (
    <Card>
      <ShelfLink book={book} coverWidth={44} overline={t('library.continueReading')}>
        <ReadingLine progress={readings[book.id]?.progress} />
      </ShelfLink>
    </Card>
  );
}
