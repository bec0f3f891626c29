export const openAuthSessionAsync = jest.fn(async () => ({ type: 'cancel' }));
export const openBrowserAsync = jest.fn(async () => ({ type: 'cancel' }));
