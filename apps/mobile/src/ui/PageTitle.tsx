import type { ReactNode } from 'react';

import { space } from '@/theme/tokens';

import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  overline?: string;
  detail?: string;
  children?: ReactNode;
}

/** A title that editors wrote. It may be long, so it scrolls with the page instead of sitting in the header. */
export function PageTitle({ title, overline, detail, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={{ paddingBottom: space.sm }}>
      {!!overline && (
        <Text preset="overline" color="accent">
          {overline}
        </Text>
      )}
      <Text preset="title" heading={1}>
        {title}
      </Text>
      {!!detail && (
        <Text preset="caption" color="muted">
          {detail}
        </Text>
      )}
      {children}
    </Column>
  );
}
