import { defineStrings } from '@/i18n/define-strings';

export const storesStrings = defineStrings({ en: {}, et: {}, ru: {} });
