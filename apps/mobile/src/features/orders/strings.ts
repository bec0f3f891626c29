import { defineStrings } from '@/i18n/define-strings';

export const ordersStrings = defineStrings({ en: {}, et: {}, ru: {} });
