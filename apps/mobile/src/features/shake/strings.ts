import { defineStrings } from '@/i18n/define-strings';

export const shakeStrings = defineStrings({ en: {}, et: {}, ru: {} });
