import { defaultSettings, THEME_NAMES, TYPEFACES, type Settings } from '@bookstore/reader/settings';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { useScreenReader } from '@/platform/screen-reader';
import { stored, useStored } from '@/storage/stored';
import { useTheme } from '@/theme/theme';

export const FONT_SIZES = { min: 12, max: 40 };
export const LINE_HEIGHTS = { tight: 1.3, normal: defaultSettings.lineHeight, loose: 1.8 };
export const MARGINS = { narrow: 12, normal: defaultSettings.margin, wide: 44 };

const schema = z
  .object({
    theme: z.enum(THEME_NAMES),
    typeface: z.enum(TYPEFACES),
    fontSize: z.number().min(FONT_SIZES.min).max(FONT_SIZES.max),
    lineHeight: z.number().positive(),
    margin: z.number().positive(),
    flow: z.enum(['pages', 'scroll']),
  })
  .partial();

const chosen = stored({ scope: 'device', key: 'reading.preferences', schema, initial: {} });

export function choose(change: z.infer<typeof schema>): void {
  chosen.update((current) => ({ ...current, ...change }));
}

/** What the reader has chosen. The theme and the font size follow the system until then. */
export function useReadingSettings(): Settings {
  const choices = useStored(chosen);
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isSpoken = useScreenReader();

  return useMemo(() => {
    const scaled = Math.round(defaultSettings.fontSize * fontScale);
    return {
      ...defaultSettings,
      theme: isDark ? 'dark' : 'light',
      fontSize: Math.max(FONT_SIZES.min, Math.min(FONT_SIZES.max, scaled)),
      ...choices,
      // A screen reader scrolls as it speaks, and stumbles over soft hyphens.
      ...(isSpoken && { flow: 'scroll', hyphenate: false }),
    };
  }, [choices, isDark, fontScale, isSpoken]);
}
