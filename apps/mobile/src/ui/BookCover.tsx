import { thumbnailUrl } from '@bookstore/domain/covers';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fonts } from '@/platform/fonts';
import { styleVariants } from '@/theme/style-variants';

import { designFor, titleScale, type Motif } from './cover/design';

export const COVER_RATIO = 1.5;
const THUMBNAIL_MAX_WIDTH = 120;

interface Props {
  book: { id?: string; workId?: string; title: string; authors: readonly string[]; coverUrl?: string | null };
  width: number;
}

const shape = styleVariants((width: number) => {
  const corner = Math.max(3, width * 0.04);
  return {
    width,
    height: width * COVER_RATIO,
    borderRadius: corner / 2,
    borderTopRightRadius: corner,
    borderBottomRightRadius: corner,
  };
});

const titleType = styleVariants((fontSize: number) => ({
  ...fonts.serifBold,
  fontSize,
  lineHeight: fontSize * 1.18,
  paddingBottom: fontSize * 0.12,
}));

const authorType = styleVariants((fontSize: number) => ({
  ...fonts.sansBold,
  fontSize,
  letterSpacing: fontSize * 0.04,
  marginTop: fontSize / 3,
  textTransform: 'uppercase',
}));

/** Each new font size has its glyphs measured and drawn afresh, so covers share a few. */
const toHalfPoint = (size: number): number => Math.floor(size * 2) / 2;

function Art({ motif, color }: { motif: Motif; color: string }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 150">
      <Path
        d={motif.path}
        fill={motif.strokeWidth ? 'none' : color}
        stroke={motif.strokeWidth ? color : undefined}
        strokeWidth={motif.strokeWidth}
      />
    </Svg>
  );
}

function Words({ book, width, color }: Props & { color: string }): ReactNode {
  const titleSize = toHalfPoint(titleScale(book.title) * width * 0.8);
  return (
    <View style={styles.words}>
      <Text allowFontScaling={false} numberOfLines={4} style={[titleType(titleSize), { color }]}>
        {book.title}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[authorType(toHalfPoint(width * 0.065)), { color }]}
      >
        {book.authors[0]}
      </Text>
    </View>
  );
}

/** The book's picture, or a drawn cover until one has loaded. It is decoration: the title is written beside it. */
export const BookCover = memo(function BookCover({ book, width }: Props): ReactNode {
  const { coverUrl } = book;
  const [loadedUrl, setLoadedUrl] = useState<string>();
  // By work, so that a text looks the same in print and as an e-book.
  const { palette, motif } = designFor(book.workId ?? book.id ?? book.title);
  const isBare = !coverUrl || loadedUrl !== coverUrl;

  return (
    <View
      aria-hidden
      style={[styles.cover, shape(Math.round(width)), isBare && { backgroundColor: palette.ground }]}
    >
      {isBare && <Art motif={motif} color={palette.motif} />}
      {isBare && <Words book={book} width={width} color={palette.ink} />}
      {!!coverUrl && (
        <Image
          source={width <= THUMBNAIL_MAX_WIDTH ? thumbnailUrl(coverUrl) : coverUrl}
          recyclingKey={coverUrl}
          alt=""
          style={[StyleSheet.absoluteFill, isBare && styles.waiting]}
          onLoad={() => setLoadedUrl(coverUrl)}
        />
      )}
      <View style={styles.spine} />
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', boxShadow: '0 3px 8px rgba(31, 27, 22, 0.2)' },
  words: { position: 'absolute', top: '7%', left: '12%', right: '7%' },
  waiting: { opacity: 0 },
  spine: {
    position: 'absolute',
    width: '4.5%',
    height: '100%',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: 'rgba(0, 0, 0, 0.1)',
    backgroundColor: 'rgba(255, 255, 255, 0.13)',
  },
});
