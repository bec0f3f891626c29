import { defineStrings } from '@/i18n/define-strings';

export const feedbackStrings = defineStrings({ en: {}, et: {}, ru: {} });
