import { useState, type ReactNode } from 'react';

import { useIsOutdated } from '@/api/client';
import { useI18n } from '@/i18n/use-i18n';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** It can be closed, so that an old phone that cannot update still opens the books on it. */
export function UpdateNotice(): ReactNode {
  const { t } = useI18n();
  const [wasClosed, setClosed] = useState(false);
  return (
    <Sheet
      open={useIsOutdated() && !wasClosed}
      onClose={() => setClosed(true)}
      title={t('states.outdatedTitle')}
    >
      <Text>{t('states.outdatedMessage')}</Text>
    </Sheet>
  );
}
