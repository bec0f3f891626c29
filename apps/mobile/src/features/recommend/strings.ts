import { defineStrings } from '@/i18n/define-strings';

export const recommendStrings = defineStrings({ en: {}, et: {}, ru: {} });
