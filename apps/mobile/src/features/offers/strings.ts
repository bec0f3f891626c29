import { defineStrings } from '@/i18n/define-strings';

export const offersStrings = defineStrings({ en: {}, et: {}, ru: {} });
