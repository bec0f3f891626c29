export const MapView = 'MapView';
export const Camera = 'Camera';
export const ShapeSource = 'ShapeSource';
export const CircleLayer = 'CircleLayer';
export const SymbolLayer = 'SymbolLayer';

export default {
  StyleURL: { Light: 'mapbox://styles/mapbox/light-v10', Dark: 'mapbox://styles/mapbox/dark-v10' },
  setAccessToken: jest.fn(async (token: string) => token),
  setTelemetryEnabled: jest.fn(),
};
