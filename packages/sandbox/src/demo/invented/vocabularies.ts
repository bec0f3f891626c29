import type { Localised } from '@bookstore/domain/locales';

import { english } from './english';
import { estonian } from './estonian';
import { russian } from './russian';
import type { Vocabulary } from './vocabulary';

export const vocabularies: Localised<Vocabulary> = { et: estonian, en: english, ru: russian };
