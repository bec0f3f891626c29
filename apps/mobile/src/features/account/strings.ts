import { screenStrings } from './screen-strings';
import { signInStrings } from './sign-in/strings';

export const accountStrings = {
  en: { ...screenStrings.en, ...signInStrings.en },
  et: { ...screenStrings.et, ...signInStrings.et },
  ru: { ...screenStrings.ru, ...signInStrings.ru },
};
