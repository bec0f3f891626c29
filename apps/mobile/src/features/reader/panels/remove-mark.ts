import type { Mark } from '@bookstore/domain/api/reading';

import { currentI18n } from '@/i18n/use-i18n';
import { toast } from '@/ui/toast';

import { editMark } from '../sync/marks';

export function removeMark(mark: Mark): void {
  editMark(mark, { removed: true });
  toast(currentI18n().t(mark.endCfi ? 'reader.highlight.removed' : 'reader.bookmarkRemoved'), {
    undo: () => editMark(mark, { removed: false }),
  });
}
