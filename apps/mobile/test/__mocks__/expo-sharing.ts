export const shareAsync = jest.fn(async (_url: string, _options?: object) => undefined);
