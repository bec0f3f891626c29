import type { ReactNode } from 'react';

import { open } from '@/navigation/navigate';

import type { LinkProps } from './link-props';
import { Touchable } from './Touchable';

/** Something tapped that leads to another screen. */
export function Link({ to, onPress = () => open(...to), ...props }: LinkProps): ReactNode {
  return <Touchable role="link" onPress={onPress} {...props} />;
}
