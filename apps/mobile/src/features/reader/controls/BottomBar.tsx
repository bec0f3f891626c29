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
import { useReader, useSession } from '../session';
import { chapterAt, percent } from '../wording';

const CAPTION_HEIGHT = 20;
const MAX_CAPTION_SCALE = 1.4;

// The buttons are memoised because the bar around them changes at every page turn.
const TurnButton = memo(function TurnButton({ side }: { side: 'left' | 'right' }): ReactNode {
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
});

const WayBack = memo(function WayBack(): ReactNode {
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
});

/** Progress and time left, and with the controls, the slider. Its height is fixed, so the page never moves. */
export function BottomBar(): ReactNode {
  const { t } = useI18n();
  const { book, go } = useSession();
  const { location, contents, rightToLeft, showsControls } = useReader((state) => state);
  const isSpoken = useScreenReader();
  const { fontScale } = useWindowDimensions();
  const [aim, setAim] = useState<number | null>(null);
  useEffect(() => setAim(null), [location]);

  const bar = [styles.bar, { height: TARGET + CAPTION_HEIGHT * Math.min(fontScale, MAX_CAPTION_SCALE) }];
  if (!location) return <Column style={bar} />;

  const progress = aim ?? location.progress;
  const minutes = minutesToRead(location.charactersLeftInChapter);
  const timeLeft =
    minutes < 60
      ? t('reader.minutesLeft', { minutes })
      : t('reader.hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  const remark = aim === null ? location.layout === 'reflowable' && timeLeft : chapterAt(contents, aim);

  return (
    <Column justify="flex-end" style={bar}>
      <Row justify="space-between">
        <TurnButton side="left" />
        <WayBack />
        {(showsControls || isSpoken) && (
          <Slider
            label={t('reader.position')}
            value={progress}
            valueText={percent(progress)}
            inverted={rightToLeft}
            onSlide={setAim}
            onRelease={(value) => go({ progress: value })}
          />
        )}
        <TurnButton side="right" />
      </Row>
      <Row justify="space-between" gap="lg" style={styles.captions}>
        <Text preset="caption" color="muted" maxFontSizeMultiplier={MAX_CAPTION_SCALE} style={styles.percent}>
          {book.sampleShare === null
            ? percent(progress)
            : t('reader.ofSample', { percent: percent(progress) })}
        </Text>
        <Text preset="caption" color="muted" maxFontSizeMultiplier={MAX_CAPTION_SCALE} numberOfLines={1}>
          {remark}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: maxWidth.wide,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    marginBottom: space.sm,
  },
  captions: { paddingHorizontal: space.lg },
  percent: { flexShrink: 0 },
});
