import { defineStrings } from '@/i18n/define-strings';

export const reviewsStrings = defineStrings({ en: {}, et: {}, ru: {} });
