import { pageColours, THEME_NAMES, TYPEFACES, type Settings } from '@bookstore/reader/settings';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius, space, TARGET } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { choose, FONT_SIZES, LINE_HEIGHTS, MARGINS } from '../preferences';
import { useReader } from '../session-context';

/** The step grows with the size, so that each tap makes about the same difference. */
const LARGE_FONT = 20;

function FontSize({ fontSize }: { fontSize: number }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();

  const button = (label: string, size: number, letterSize: number): ReactNode => {
    const next = Math.max(FONT_SIZES.min, Math.min(FONT_SIZES.max, size));
    return (
      <Touchable
        aria-label={label}
        disabled={next === fontSize}
        onPress={() => {
          choose({ fontSize: next });
          AccessibilityInfo.announceForAccessibility(t('reader.appearance.size', { size: next }));
        }}
        style={styles.tile}
      >
        <Text preset="prose" color={next === fontSize ? 'muted' : 'text'} style={{ fontSize: letterSize }}>
          A
        </Text>
      </Touchable>
    );
  };

  return (
    <Row gap="md">
      {button(t('reader.appearance.smaller'), fontSize - (fontSize > LARGE_FONT ? 2 : 1), 15)}
      <Text aria-live="polite" align="center" style={styles.size}>
        {t('reader.appearance.size', { size: fontSize })}
      </Text>
      {button(t('reader.appearance.larger'), fontSize + (fontSize >= LARGE_FONT ? 2 : 1), 24)}
    </Row>
  );
}

function Setting<Value>(props: Parameters<typeof Segmented<Value>>[0]): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" wrap>
      <Text preset="caption" color="muted" aria-hidden style={styles.name}>
        {props.label}
      </Text>
      <Column style={styles.options}>
        <Segmented {...props} />
      </Column>
    </Row>
  );
}

export function AppearancePanel({
  settings,
  onClose,
}: {
  settings: Settings;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isFixed = useReader((state) => state.location?.layout === 'fixed');

  return (
    <Sheet open clear title={t('reader.appearance.title')} onClose={onClose}>
      <Column gap="sm">
        {!isFixed && <FontSize fontSize={settings.fontSize} />}
        <Row role="radiogroup" aria-label={t('reader.appearance.theme')} gap="sm">
          {THEME_NAMES.map((theme) => (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={theme === settings.theme}
              onPress={() => choose({ theme })}
              style={[
                styles.tile,
                theme === settings.theme && styles.chosen,
                { backgroundColor: pageColours[theme].paper },
              ]}
            >
              <Text preset="label" style={{ color: pageColours[theme].ink }}>
                {t(`reader.appearance.${theme}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
        {isFixed ? (
          <Text preset="caption" color="muted">
            {t('reader.appearance.fixed')}
          </Text>
        ) : (
          <>
            <Setting
              label={t('reader.appearance.typeface')}
              options={TYPEFACES.map((value) => ({ value, label: t(`reader.appearance.${value}`) }))}
              value={settings.typeface}
              onChange={(typeface) => choose({ typeface })}
            />
            <Setting
              label={t('reader.appearance.spacing')}
              options={(['tight', 'normal', 'loose'] as const).map((name) => ({
                value: LINE_HEIGHTS[name],
                label: t(`reader.appearance.${name}`),
              }))}
              value={settings.lineHeight}
              onChange={(lineHeight) => choose({ lineHeight })}
            />
            <Setting
              label={t('reader.appearance.margins')}
              options={(['narrow', 'normal', 'wide'] as const).map((name) => ({
                value: MARGINS[name],
                label: t(`reader.appearance.${name}`),
              }))}
              value={settings.margin}
              onChange={(margin) => choose({ margin })}
            />
            <Setting
              label={t('reader.appearance.flow')}
              options={(['pages', 'scroll'] as const).map((value) => ({
                value,
                label: t(`reader.appearance.${value}`),
              }))}
              value={settings.flow}
              onChange={(flow) => choose({ flow })}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderWidth: 2, borderColor: colors.accent },
  size: { minWidth: space.xxxl },
  name: { minWidth: 76 },
  options: { flexGrow: 1, maxWidth: '100%' },
}));
