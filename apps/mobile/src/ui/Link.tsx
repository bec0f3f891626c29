import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { anchorProps } from './anchor';
import type { LinkTarget } from './link-target';
import { dimmedWhilePressed } from './Touchable';

interface Props {
  to: LinkTarget;
  /** Opens `to` in the caller's own way, such as after handing over what a row already knows. */
  onPress?: () => void;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Something tapped that leads elsewhere. */
export function Link({ to, onPress, style, ...props }: Props): ReactNode {
  return <Pressable {...anchorProps(to, onPress)} {...props} style={dimmedWhilePressed(style)} />;
}
