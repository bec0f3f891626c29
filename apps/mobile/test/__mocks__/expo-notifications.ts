type Listener = (event: unknown) => void;

export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const AndroidImportance = { DEFAULT: 5 };

const arrivals = new Set<Listener>();
const taps = new Set<Listener>();

const newPhone = () => ({
  status: 'undetermined',
  /** What the customer answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  token: 'ExponentPushToken[this-phone]',
  lastResponse: null as unknown,
  channels: {} as Record<string, string>,
});

/** The system's side of notifications, for a test to steer. */
export const phone = {
  ...newPhone(),
  receive: () => arrivals.forEach((listener) => listener({})),
  tap(identifier: string, data: object) {
    const response = { notification: { request: { identifier, content: { data } } } };
    phone.lastResponse = response;
    taps.forEach((listener) => listener(response));
  },
  reset: (): unknown => Object.assign(phone, newPhone()),
};

const listenIn = (listeners: Set<Listener>) => (listener: Listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const getPermissionsAsync = async () => ({
  status: phone.status,
  granted: phone.status === 'granted',
});
export async function requestPermissionsAsync() {
  phone.timesAsked += 1;
  phone.status = phone.answer;
  return getPermissionsAsync();
}
export const getExpoPushTokenAsync = async () => ({ type: 'expo', data: phone.token });
export const setNotificationChannelAsync = async (id: string, { name }: { name: string }) =>
  void (phone.channels[id] = name);
export const setNotificationHandler = () => undefined;
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const addNotificationReceivedListener = listenIn(arrivals);
export const addNotificationResponseReceivedListener = listenIn(taps);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
