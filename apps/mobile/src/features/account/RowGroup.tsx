import { Children, Fragment, type ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Rows of settings on one card, with lines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {!!title && (
        <Text preset="overline" color="muted" heading={2}>
          {title}
        </Text>
      )}
      <Card rows>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
