import { defineStrings } from '@/i18n/define-strings';

export const bookStrings = defineStrings({ en: {}, et: {}, ru: {} });
