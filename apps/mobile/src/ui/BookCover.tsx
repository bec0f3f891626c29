import { thumbnailUrl } from '@bookstore/domain/covers';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fonts } from '@/platform/fonts';

import { designFor, titleScale } from './cover/design';

export const COVER_RATIO = 1.5;
const THUMBNAIL_MAX_WIDTH = 120;

interface Props {
  book: { id?: string; workId?: string; title: string; authors: readonly string[]; coverUrl?: string | null };
  width: number;
}

function DrawnCover({ book, width }: Props): ReactNode {
  // By work, so that a text looks the same in print and as an e-book.
  const { palette, motif } = designFor(book.workId ?? book.id ?? book.title);
  const fontSize = titleScale(book.title) * width * 0.8;
  const authorSize = width * 0.062;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.ground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 150">
        <Path
          d={motif.path}
          fill={motif.strokeWidth ? 'none' : palette.motif}
          stroke={motif.strokeWidth ? palette.motif : undefined}
          strokeWidth={motif.strokeWidth}
        />
      </Svg>
      <View style={[styles.words, { gap: width * 0.02 }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={4}
          style={[
            fonts.serifBold,
            { color: palette.ink, fontSize, lineHeight: fontSize * 1.18, paddingBottom: fontSize * 0.12 },
          ]}
        >
          {book.title}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.author,
            { color: palette.ink, fontSize: authorSize, letterSpacing: authorSize * 0.04 },
          ]}
        >
          {book.authors[0]}
        </Text>
      </View>
    </View>
  );
}

/** The book's picture, or a drawn cover until one has loaded. It is decoration: the title is written beside it. */
export const BookCover = memo(function BookCover({ book, width }: Props): ReactNode {
  const { coverUrl } = book;
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const corner = Math.max(3, width * 0.04);
  const shape = { borderRadius: corner / 2, borderTopRightRadius: corner, borderBottomRightRadius: corner };

  return (
    <View aria-hidden style={[styles.cover, shape, { width, height: width * COVER_RATIO }]}>
      {(!coverUrl || loadedUrl !== coverUrl) && <DrawnCover book={book} width={width} />}
      {!!coverUrl && (
        <Image
          source={width <= THUMBNAIL_MAX_WIDTH ? thumbnailUrl(coverUrl) : coverUrl}
          recyclingKey={coverUrl}
          alt=""
          style={[StyleSheet.absoluteFill, loadedUrl !== coverUrl && styles.waiting]}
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
  author: { ...fonts.sansBold, textTransform: 'uppercase' },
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
