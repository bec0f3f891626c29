import type { Book } from '@bookstore/domain/api/catalogue';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { BookCover } from './BookCover';
import { designFor } from './cover/design';

interface Props {
  /** Picks the colour of the ground. */
  seed: string;
  imageUrl: string | null;
  books: readonly Book[];
  width: number;
  height: number;
  /** Covers side by side, or fanned out like a hand of cards. */
  arrangement?: 'row' | 'fan';
}

/** The picture of an article or a list. Until one has loaded, its first books stand as in a shop window. */
export function CoverDisplay({
  seed,
  imageUrl,
  books,
  width,
  height,
  arrangement = 'row',
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const shown = imageUrl && imageUrl === loadedUrl ? [] : books.slice(0, 3);
  const isFan = arrangement === 'fan';
  const coverWidth = Math.round(isFan ? width * 0.42 : Math.min(width * 0.265, height * 0.62));
  const backgroundColor = isDark ? colors.sunken : designFor(seed).palette.backdrop;

  return (
    <View aria-hidden style={[styles.window, { width, height, backgroundColor }]}>
      {shown.map((book, index) => {
        // In a fan the first book is in front, with the others to its left and right.
        const place = isFan && shown.length === 3 ? ([0, -1, 1][index] ?? 0) : index - (shown.length - 1) / 2;
        const transform = isFan
          ? [
              { translateX: place * coverWidth * 0.52 },
              { translateY: Math.abs(place) * 8 },
              { rotate: `${place * 9}deg` },
            ]
          : [{ translateX: place * coverWidth * 1.13 }];
        return (
          <View
            key={book.id}
            style={{ position: 'absolute', top: height * 0.17, zIndex: 3 - index, transform }}
          >
            <BookCover book={book} width={coverWidth} />
          </View>
        );
      })}
      {!!imageUrl && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
