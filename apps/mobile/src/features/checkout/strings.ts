import { defineStrings } from '@/i18n/define-strings';

export const checkoutStrings = defineStrings({ en: {}, et: {}, ru: {} });
