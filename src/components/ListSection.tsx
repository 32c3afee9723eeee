import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Column, Row } from '@/design-system/layout';
import { Card, Divider } from './Card';
import { Text } from './Text';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row justify="space-between" gap={12} style={{ paddingHorizontal: 4, paddingTop: 4 }}>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

interface ListSectionProps {
  title?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional heading. */
export function ListSection({ title, trailing, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap={8}>
      {title !== undefined && <SectionHeading title={title} trailing={trailing} />}
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
