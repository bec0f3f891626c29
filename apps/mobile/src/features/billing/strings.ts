import { defineStrings } from '@/i18n/define-strings';

export const billingStrings = defineStrings({ en: {}, et: {}, ru: {} });
