import { getPathFromState } from '@react-navigation/native';
import type { MouseEvent } from 'react';

import { urlConfig } from '@/navigation/navigate';

import { follow, isOutside, type LinkTarget } from './link-target';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** A real anchor, so that its address can be copied or opened in a new tab. */
export function anchorProps(to: LinkTarget, onPress = () => follow(to)): object {
  const href =
    typeof to === 'string' ? to : getPathFromState({ routes: [{ name: to[0], params: to[1] }] }, urlConfig());
  if (isOutside(to)) return { href, hrefAttrs: /^https?:/i.test(href) ? NEW_TAB : undefined };

  return {
    href,
    onPress(event: MouseEvent) {
      if (event.metaKey || event.ctrlKey || event.shiftKey) return;
      event.preventDefault();
      onPress();
    },
  };
}
