import type { AgeBand } from '@bookstore/domain/books';
import { type Genre, genres } from '@bookstore/domain/genres';
import type { Locale } from '@bookstore/domain/locales';
import type { Random } from 'random-js';

import type { Draft } from '../draft';
import { vocabularies } from './vocabularies';
import type { Vocabulary } from './vocabulary';

const LANGUAGE_MIX: Locale[] = ['et', 'et', 'et', 'en', 'en', 'en', 'en', 'en', 'ru', 'ru'];
const GENRE_MIX: Genre[] = [
  ...genres,
  'fiction',
  'fiction',
  'fiction',
  'crime',
  'crime',
  'children',
  'children',
  'romance',
];

function fill(random: Random, patterns: string[], words: Vocabulary['words']): string {
  return random
    .pick(patterns)
    .replace(/\{(\w+)\}/g, (_match, slot: string) => random.pick(words[slot] ?? []))
    .replace(/(?<=^|\. )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

function titlePatterns(vocabulary: Vocabulary, genre: Genre): string[] {
  if (genre in vocabulary.topics) return vocabulary.factTitles;
  if (genre === 'crime') return vocabulary.crimeTitles;
  return genre === 'children' ? vocabulary.childrensTitles : vocabulary.storyTitles;
}

function ageBandOf(random: Random, genre: Genre): AgeBand {
  if (genre === 'children') return random.pick(['0-5', '6-9', '10-13'] as const);
  return genre === 'young-adult' ? '14-17' : 'adult';
}

export function inventName(random: Random, language: Locale): { given: string; family: string } {
  const { given, family } = random.pick(vocabularies[language].names);
  return { given: random.pick(given), family: random.pick(family) };
}

/** A few works by one invented author in one genre, now and then a series. */
export function inventDrafts(random: Random): Draft[] {
  const language = random.pick(LANGUAGE_MIX);
  const vocabulary = vocabularies[language];
  const genre = random.pick(GENRE_MIX);
  const topics = vocabulary.topics[genre];
  const { given, family } = inventName(random, language);
  const count = random.integer(1, 6);
  const isSeries = !topics && count > 2 && random.bool(0.2);
  const series = isSeries ? `${fill(random, vocabulary.seriesNames, vocabulary.words)} (${family})` : null;
  const ageBand = ageBandOf(random, genre);

  return Array.from({ length: count }, (_, index) => {
    const words = topics ? { ...vocabulary.words, topic: [random.pick(topics)] } : vocabulary.words;
    return {
      title: fill(random, titlePatterns(vocabulary, genre), words),
      authors: [`${given} ${family}`],
      language,
      genres: [genre],
      ageBand,
      description: fill(random, topics ? vocabulary.factBlurbs : vocabulary.storyBlurbs, words),
      series,
      seriesNumber: series ? index + 1 : null,
    };
  });
}
