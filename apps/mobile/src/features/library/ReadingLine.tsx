import type { ReactNode } from 'react';

import { percent } from '@/features/reader/wording';
import { useI18n } from '@/i18n/use-i18n';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

/** Past this, only back matter is left. */
export const FINISHED = 0.99;

export function ReadingLine({ progress }: { progress: number | undefined }): ReactNode {
  const { t } = useI18n();
  if (progress === undefined) {
    return (
      <Text preset="captionStrong" color="accent">
        {t('library.unread')}
      </Text>
    );
  }
  const isFinished = progress >= FINISHED;
  return (
    <Row gap="sm">
      <Column grow aria-hidden>
        <ProgressBar
          value={progress}
          label={t('library.progress')}
          color={isFinished ? 'success' : 'accent'}
        />
      </Column>
      <Text preset="caption" color="muted">
        {isFinished ? t('library.finished') : percent(progress)}
      </Text>
    </Row>
  );
}
