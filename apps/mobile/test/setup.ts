import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio } from 'react-native';

import { resetApp } from './reset-app';

jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// A test renderer lays nothing out, so the list is told the size of its window and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(390, 2000),
    measureFirstChildLayout: sized(390, 2000),
    measureItemLayout: sized(390, 100),
  };
});

// React Native's own mock has the text at 200%.
jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
// Its mock answers `false`.
jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockImplementation(async (ms) => ms);

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs here, so lists, tabs and queries update on their own timers, and tests wait for the result.
const logError = console.error;
console.error = (...message) => String(message[0]).includes('not wrapped in act') || logError(...message);

beforeEach(resetApp);
afterEach(() => require('@/ui/toast').dismissToast());
