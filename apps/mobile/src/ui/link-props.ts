import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { open } from '@/navigation/navigate';

export interface LinkProps {
  to: Parameters<typeof open>;
  /** Opens `to` in the caller's own way, such as after handing over what a row already knows. */
  onPress?: () => void;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
