import { View } from 'react-native';

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export function CameraView(props: object) {
  return <View testID="camera" {...props} />;
}
