import { defineStrings } from '@/i18n/define-strings';

export const homeStrings = defineStrings({ en: {}, et: {}, ru: {} });
