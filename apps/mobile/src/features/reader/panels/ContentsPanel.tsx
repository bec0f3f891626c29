import ListIcon from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space, TARGET } from '@/theme/tokens';
import { EmptyState } from '@/ui/EmptyState';
import { Inset } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { useReader, useSession } from '../session-context';
import { percent } from '../wording';
import { MarkList } from './MarkList';
import { PanelList } from './PanelList';

const TABS = ['chapters', 'bookmarks', 'highlights'] as const;
const DEEPEST_INDENT = 4;
const ROWS_ABOVE_CURRENT = 3;

function Chapters(): ReactNode {
  const { t } = useI18n();
  const { go } = useSession();
  const contents = useReader((state) => state.contents);
  const current = useReader((state) => state.location?.chapter);
  if (contents.length === 0) return <EmptyState icon={ListIcon} title={t('reader.contents.noChapters')} />;

  return (
    <PanelList
      data={contents}
      initialScrollIndex={Math.max(0, (current ?? 0) - ROWS_ABOVE_CURRENT)}
      renderItem={({ item: { label, depth, href, progress }, index }) => (
        <Touchable
          disabled={href === null}
          aria-current={index === current}
          onPress={() => href !== null && go({ href })}
          style={[styles.row, { paddingLeft: Math.min(depth, DEEPEST_INDENT) * space.lg }]}
        >
          <Text
            preset={index === current ? 'label' : 'body'}
            color={index === current ? 'accent' : href ? 'text' : 'muted'}
          >
            {label}
          </Text>
          {progress !== null && progress !== contents[index - 1]?.progress && (
            <Text preset="caption" color="muted" style={styles.percent}>
              {percent(progress)}
            </Text>
          )}
        </Touchable>
      )}
    />
  );
}

export function ContentsPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const [tab, setTab] = useState<(typeof TABS)[number]>('chapters');
  const title = t('reader.contents.title');

  return (
    <Sheet open scroll={false} title={title} onClose={onClose}>
      <Inset style={styles.tabs}>
        <Segmented
          label={title}
          options={TABS.map((value) => ({ value, label: t(`reader.contents.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Inset>
      {tab === 'chapters' ? <Chapters /> : <MarkList key={tab} kind={tab} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: space.sm },
  row: {
    minHeight: TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  percent: { flexShrink: 0 },
});
