import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { space, TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Link } from './Link';
import type { LinkTarget } from './link-target';
import { Text } from './Text';

interface Props {
  title: string;
  overline?: string;
  /** Makes the title a link to the whole of what the section samples. */
  to?: LinkTarget;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, overline, to, action, children }: Props): ReactNode {
  const head = (
    <Column gap="xs">
      {!!overline && (
        <Text preset="overline" color="accent">
          {overline}
        </Text>
      )}
      <Row gap="sm">
        <Row wrap justify="space-between" style={{ flex: 1, columnGap: space.sm, rowGap: space.xs }}>
          <Text preset="heading" heading={2}>
            {title}
          </Text>
          {action}
        </Row>
        {to && <Icon icon={ChevronRight} color="muted" />}
      </Row>
    </Column>
  );

  return (
    <Column gap="md">
      {to ? (
        <Link to={to} style={{ minHeight: TARGET, justifyContent: 'flex-end' }}>
          {head}
        </Link>
      ) : (
        head
      )}
      {children}
    </Column>
  );
}
