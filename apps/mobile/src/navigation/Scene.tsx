import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const sceneOptions: NativeStackNavigationOptions = {};

/** A phone's own navigation hides the screens that are covered. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
