import { defineStrings } from '@/i18n/define-strings';

export const searchStrings = defineStrings({ en: {}, et: {}, ru: {} });
