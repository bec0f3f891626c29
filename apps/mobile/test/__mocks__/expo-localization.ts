export const getLocales = jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en' }]);
export const useLocales = () => getLocales();
