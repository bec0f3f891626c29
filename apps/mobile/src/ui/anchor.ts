import { follow, type LinkTarget } from './link-target';

/** The props that make a pressable or a run of text a link. */
export function anchorProps(to: LinkTarget, onPress = () => follow(to)): object {
  return { role: 'link', onPress: () => onPress() };
}
