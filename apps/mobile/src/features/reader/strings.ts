import { defineStrings } from '@/i18n/define-strings';

export const readerStrings = defineStrings({ en: {}, et: {}, ru: {} });
