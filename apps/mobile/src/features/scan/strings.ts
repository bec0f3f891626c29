import { defineStrings } from '@/i18n/define-strings';

export const scanStrings = defineStrings({ en: {}, et: {}, ru: {} });
