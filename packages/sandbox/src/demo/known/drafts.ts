import { ageBands } from '@bookstore/domain/books';
import { genres } from '@bookstore/domain/genres';
import type { Locale } from '@bookstore/domain/locales';

import type { Draft } from '../draft';
import { englishTitles } from './english';
import { estonianTitles } from './estonian';
import { russianTitles } from './russian';

function readTable(table: string, language: Locale): (Draft & { rank: number })[] {
  return table
    .trim()
    .split('\n')
    .map((line, rank) => {
      const [title = '', authors = '', tagText = '', description = '', place = ''] = line.split(' | ');
      const tags = tagText.split(' ');
      const [, series, seriesNumber] = /^(.+) (\d+)$/.exec(place) ?? [];
      return {
        title,
        authors: authors.split(';'),
        language,
        genres: genres.filter((genre) => tags.includes(genre)),
        ageBand: ageBands.find((band) => tags.includes(band)) ?? 'adult',
        description,
        series: series ?? null,
        seriesNumber: seriesNumber ? Number(seriesNumber) : null,
        rank,
      };
    });
}

/** Real, well-known works, the best known first and the three languages in turn. */
export function knownDrafts(): Draft[] {
  return [
    ...readTable(estonianTitles, 'et'),
    ...readTable(englishTitles, 'en'),
    ...readTable(russianTitles, 'ru'),
  ].sort((a, b) => a.rank - b.rank);
}
