import { defineStrings } from '@/i18n/define-strings';

export const libraryStrings = defineStrings({ en: {}, et: {}, ru: {} });
