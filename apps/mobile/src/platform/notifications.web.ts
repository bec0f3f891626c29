import type * as native from './notifications';

export const readPushPermission: typeof native.readPushPermission = () => Promise.resolve('unsupported');
export const askPushPermission: typeof native.askPushPermission = readPushPermission;
export const nameChannels: typeof native.nameChannels = () => Promise.resolve();
export const clearShownPushes: typeof native.clearShownPushes = () => Promise.resolve();
export const watchPushes: typeof native.watchPushes = () => () => undefined;

export const readPushToken: typeof native.readPushToken = () =>
  Promise.reject(new Error('A browser has no push token'));
