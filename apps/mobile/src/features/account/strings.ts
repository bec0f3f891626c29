import { defineStrings } from '@/i18n/define-strings';

export const accountStrings = defineStrings({ en: {}, et: {}, ru: {} });
