import { HIGHLIGHT_COLOURS, pageColours, type HighlightColour } from '@bookstore/reader/settings';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles, useTheme } from '@/theme/theme';
import { radius, TARGET } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

export function useHighlightColours(): Record<HighlightColour, string> {
  return pageColours[useTheme().isDark ? 'dark' : 'light'].highlights;
}

interface Props {
  value?: HighlightColour;
  onChange: (colour: HighlightColour) => void;
}

export function ColourChoice({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const colours = useHighlightColours();
  return (
    <Row role="radiogroup" aria-label={t('reader.highlight.colour')}>
      {HIGHLIGHT_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === value}
          aria-label={t(`reader.highlight.${colour}`)}
          onPress={() => onChange(colour)}
          style={styles.target}
        >
          <View style={[styles.dot, { backgroundColor: colours[colour] }]}>
            {colour === value && <Icon icon={Check} size={18} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
