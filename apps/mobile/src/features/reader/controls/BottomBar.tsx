import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { useScreenReader } from '@/platform/screen-reader';
import { Slider } from '@/platform/Slider';
import { maxWidth, space, TARGET } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { minutesToRead } from '../pace';
import { useReader, useSession, useShownPage, WithPage } from '../session-context';
import { chapterAt, percent } from '../wording';

const CAPTION_HEIGHT = 20;
const MAX_CAPTION_SCALE = 1.4;
/** The narrowest screen on which both captions fit one line in every language, at the usual text size. */
const ONE_LINE_WIDTH = 320;

function TurnButton({ side }: { side: 'left' | 'right' }): ReactNode {
  const { t } = useI18n();
  const { send } = useSession();
  const step = (side === 'left') === useReader((state) => state.rightToLeft) ? 1 : -1;
  return (
    <IconButton
      icon={side === 'left' ? ChevronLeft : ChevronRight}
      color="muted"
      label={t(step === 1 ? 'reader.nextPage' : 'reader.previousPage')}
      onPress={() => send({ type: 'turn', step })}
    />
  );
}

function WayBack(): ReactNode {
  const { t } = useI18n();
  const { goBack } = useSession();
  const left = useReader((state) => state.trail.at(-1));
  if (!left) return null;
  const label = percent(left.progress);
  return (
    <Button
      variant="quiet"
      compact
      icon={Undo2}
      label={label}
      aria-label={t('reader.backTo', { percent: label })}
      onPress={goBack}
    />
  );
}

/** `aim` is where the slider is being held, which the captions preview. */
interface Aiming {
  aim: number | null;
}

function Scrubber({ aim, onAim }: Aiming & { onAim: (aim: number | null) => void }): ReactNode {
  const { t } = useI18n();
  const { go } = useSession();
  const { location } = useShownPage();
  const rightToLeft = useReader((state) => state.rightToLeft);
  const showsControls = useReader((state) => state.showsControls);
  const isSpoken = useScreenReader();
  useEffect(() => onAim(null), [onAim, location]);

  const progress = aim ?? location.progress;
  return (
    (showsControls || isSpoken) && (
      <Slider
        label={t('reader.position')}
        value={progress}
        valueText={percent(progress)}
        inverted={rightToLeft}
        onSlide={onAim}
        onRelease={(value) => go({ progress: value })}
      />
    )
  );
}

function Captions({ aim, lines }: Aiming & { lines: number }): ReactNode {
  const { t } = useI18n();
  const { book, location } = useShownPage();
  const contents = useReader((state) => state.contents);

  const read = percent(aim ?? location.progress);
  const minutes = minutesToRead(location.charactersLeftInChapter);
  const timeLeft =
    minutes < 60
      ? t('reader.minutesLeft', { minutes })
      : t('reader.hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  return (
    <>
      <Text preset="caption" color="muted" maxFontSizeMultiplier={MAX_CAPTION_SCALE} style={styles.percent}>
        {book.sampleShare === null ? read : t('reader.ofSample', { percent: read })}
      </Text>
      <Text
        preset="caption"
        color="muted"
        align="right"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        numberOfLines={lines}
      >
        {aim === null ? location.layout === 'reflowable' && timeLeft : chapterAt(contents, aim)}
      </Text>
    </>
  );
}

/** Progress and time left, and with the controls, the slider. Its height is fixed, so the page never moves. */
export const BottomBar = memo(function BottomBar(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [aim, setAim] = useState<number | null>(null);
  const scale = Math.min(fontScale, MAX_CAPTION_SCALE);
  const lines = width < ONE_LINE_WIDTH * scale ? 2 : 1;
  const height = CAPTION_HEIGHT * scale * lines;

  return (
    <Column style={styles.bar}>
      <Row justify="space-between" style={styles.buttons}>
        <TurnButton side="left" />
        <WithPage>
          <WayBack />
          <Scrubber aim={aim} onAim={setAim} />
        </WithPage>
        <TurnButton side="right" />
      </Row>
      <Row justify="space-between" gap="lg" style={[styles.captions, { height }]}>
        <WithPage>
          <Captions aim={aim} lines={lines} />
        </WithPage>
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: maxWidth.wide,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    marginBottom: space.sm,
  },
  buttons: { height: TARGET },
  captions: { paddingHorizontal: space.lg },
  percent: { flexShrink: 0 },
});
