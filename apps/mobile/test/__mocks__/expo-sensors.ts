type Listener = (sample: { x: number; y: number; z: number; timestamp: number }) => void;

export const motionListeners = new Set<Listener>();

export const Accelerometer = {
  setUpdateInterval: jest.fn(),
  addListener(listener: Listener) {
    motionListeners.add(listener);
    return { remove: () => motionListeners.delete(listener) };
  },
};
