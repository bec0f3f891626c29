import { defineStrings } from '@/i18n/define-strings';

export const cartStrings = defineStrings({ en: {}, et: {}, ru: {} });
