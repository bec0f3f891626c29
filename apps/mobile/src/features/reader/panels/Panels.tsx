import type { Settings } from '@bookstore/reader/settings';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useReader, useSession } from '../session-context';
import { AppearancePanel } from './AppearancePanel';
import { ContentsPanel } from './ContentsPanel';
import { HighlightPanel } from './HighlightPanel';
import { SearchPanel } from './SearchPanel';

export function Panels({ settings }: { settings: Settings }): ReactNode {
  const { t } = useI18n();
  const { showPanel, go } = useSession();
  const panel = useReader((state) => state.panel);
  const close = (): void => showPanel(null);

  switch (panel?.name) {
    case 'appearance':
      return <AppearancePanel settings={settings} onClose={close} />;
    case 'contents':
      return <ContentsPanel onClose={close} />;
    case 'search':
      return <SearchPanel onClose={close} />;
    case 'highlight':
      return <HighlightPanel id={panel.id} onClose={close} />;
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
