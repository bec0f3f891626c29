import type { Mark } from '@bookstore/domain/api/reading';
import type { Settings } from '@bookstore/reader/settings';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useReader, useSession } from '../session';
import { AppearancePanel } from './AppearancePanel';
import { ContentsPanel } from './ContentsPanel';
import { HighlightPanel } from './HighlightPanel';
import { SearchPanel } from './SearchPanel';

export function Panels({ settings, marks }: { settings: Settings; marks: Mark[] }): ReactNode {
  const { t } = useI18n();
  const { showPanel, go } = useSession();
  const panel = useReader((state) => state.panel);
  const close = (): void => showPanel(null);

  switch (panel?.name) {
    case 'appearance':
      return <AppearancePanel settings={settings} onClose={close} />;
    case 'contents':
      return <ContentsPanel marks={marks} onClose={close} />;
    case 'search':
      return <SearchPanel onClose={close} />;
    case 'highlight':
      return <HighlightPanel mark={marks.find(({ id }) => id === panel.id)} onClose={close} />;
    case 'footnote':
      return (
        <Sheet open title={t('reader.footnote.title')} onClose={close}>
          <Text preset="prose" selectable>
            {panel.text}
          </Text>
          <Button
            variant="secondary"
            label={t('reader.footnote.go')}
            onPress={() => go({ href: panel.href })}
          />
        </Sheet>
      );
    case undefined:
      return null;
  }
}
