import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  overline?: string;
  /** Makes the title a link to the whole of what the section samples. */
  onPress?: () => void;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, overline, onPress, action, children }: Props): ReactNode {
  const head = (
    <Column gap="xs">
      {!!overline && (
        <Text preset="overline" color="accent">
          {overline}
        </Text>
      )}
      <Row gap="sm">
        <Text preset="heading" heading={2} style={{ flex: 1 }}>
          {title}
        </Text>
        {action}
        {onPress && <Icon icon={ChevronRight} color="muted" />}
      </Row>
    </Column>
  );

  return (
    <Column gap="md">
      {onPress ? (
        <Touchable role="link" onPress={onPress} style={{ minHeight: TARGET, justifyContent: 'flex-end' }}>
          {head}
        </Touchable>
      ) : (
        head
      )}
      {children}
    </Column>
  );
}
