/** A browser has no keychain. */
export const secureStore = localStorage;
