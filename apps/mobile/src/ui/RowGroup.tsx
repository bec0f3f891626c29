import { Children, Fragment, type ReactNode } from 'react';

import { Card } from './Card';
import { Column, Divider } from './layout';
import { Text } from './Text';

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
