import type { TextStyle } from 'react-native';

import { fonts } from '@/platform/fonts';

export const typography = {
  display: { ...fonts.serifBold, fontSize: 30, lineHeight: 38 },
  title: { ...fonts.serifBold, fontSize: 25, lineHeight: 32 },
  heading: { ...fonts.serifBold, fontSize: 20, lineHeight: 26 },
  bookTitle: { ...fonts.serifBold, fontSize: 17, lineHeight: 22 },
  prose: { ...fonts.serif, fontSize: 17, lineHeight: 27 },
  quote: { ...fonts.serifItalic, fontSize: 18, lineHeight: 28 },
  body: { ...fonts.sans, fontSize: 16, lineHeight: 22 },
  label: { ...fonts.sansBold, fontSize: 15, lineHeight: 20 },
  caption: { ...fonts.sans, fontSize: 14, lineHeight: 19 },
  captionStrong: { ...fonts.sansBold, fontSize: 14, lineHeight: 19 },
  overline: {
    ...fonts.sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type Preset = keyof typeof typography;
