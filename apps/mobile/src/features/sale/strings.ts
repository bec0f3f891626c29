import { defineStrings } from '@/i18n/define-strings';

export const saleStrings = defineStrings({ en: {}, et: {}, ru: {} });
