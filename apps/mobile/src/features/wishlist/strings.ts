import { defineStrings } from '@/i18n/define-strings';

export const wishlistStrings = defineStrings({ en: {}, et: {}, ru: {} });
