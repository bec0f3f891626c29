import { defineStrings } from '@/i18n/define-strings';

export const discoverStrings = defineStrings({ en: {}, et: {}, ru: {} });
