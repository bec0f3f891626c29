import { MAX_NOTE_LENGTH } from '@bookstore/domain/api/reading';
import { storable } from '@bookstore/domain/reading';
import { useState, type ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { ColourChoice } from '../controls/ColourChoice';
import { useShownPage } from '../session-context';
import { editMark, useMarks } from '../sync/marks';
import { removeMark } from './remove-mark';

/** The note is saved as it is typed, so no way of leaving loses it. */
export function HighlightPanel({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const current = useMarks(useShownPage().book.id).find((mark) => mark.id === id);
  // Another device may remove the highlight while its note is open here. Typing then brings it back.
  const [opened] = useState(current);
  const mark = current ?? opened;
  if (!mark) return null;

  const remove = (): void => {
    onClose();
    removeMark(mark);
  };

  return (
    <Sheet
      open
      title={t('reader.highlight.title')}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button variant="danger" label={t('common.remove')} onPress={remove} />
          <Button grow label={t('common.done')} onPress={onClose} />
        </Row>
      }
    >
      <Text preset="quote" numberOfLines={3}>
        {mark.excerpt}
      </Text>
      <ColourChoice value={mark.colour} onChange={(colour) => editMark(mark, { colour })} />
      <TextField
        label={t('reader.highlight.note')}
        multiline
        maxLength={Math.max(MAX_NOTE_LENGTH, mark.note.length)}
        value={mark.note}
        onChangeText={(note) => editMark(mark, { note: storable(note), removed: false })}
      />
    </Sheet>
  );
}
