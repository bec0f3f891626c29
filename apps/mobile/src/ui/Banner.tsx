import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

import { tones, type Tone } from './Badge';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { useIsLargeText } from './use-is-large-text';

const icons: Record<Tone, LucideIcon> = {
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  error: CircleAlert,
};

interface Props {
  tone?: Tone;
  title?: string;
  text: string;
  icon?: LucideIcon;
  action?: Action;
}

/** A message that stays on the screen while it is true. */
export function Banner({ tone = 'info', title, text, icon = icons[tone], action }: Props): ReactNode {
  const { ground, ink } = tones[tone];
  useAnnouncement(tone === 'info' ? undefined : (title ?? text));
  const isLargeText = useIsLargeText();
  const box = { padding: space.md, borderRadius: radius.md, backgroundColor: useTheme().colors[ground] };
  return (
    <Row role={tone === 'error' ? 'alert' : 'status'} gap="md" align="flex-start" style={box}>
      {!isLargeText && <Icon icon={icon} color={ink} size={20} />}
      <Column gap="sm" align="flex-start" grow>
        <Column gap="xxs">
          {!!title && <Text preset="label">{title}</Text>}
          <Text preset="caption">{text}</Text>
        </Column>
        {action && <Button {...action} variant="secondary" compact />}
      </Column>
    </Row>
  );
}
