import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

const record = (isReduced: boolean): void => useReducedMotion.setState(isReduced, true);

void AccessibilityInfo.isReduceMotionEnabled().then(record);
AccessibilityInfo.addEventListener('reduceMotionChanged', record);
