export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const Accuracy = { Balanced: 3 };

export const getForegroundPermissionsAsync = jest.fn(async () => ({
  granted: false,
  status: 'undetermined',
}));
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: false, status: 'denied' }));
export const getLastKnownPositionAsync = jest.fn(async () => null);
export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 58.378, longitude: 26.729 },
}));
