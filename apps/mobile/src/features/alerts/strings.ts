import { defineStrings } from '@/i18n/define-strings';

export const alertsStrings = defineStrings({ en: {}, et: {}, ru: {} });
