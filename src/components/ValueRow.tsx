import type { ReactNode } from 'react';

import type { ColorName } from '@/design-system/colors';
import { Row } from '@/design-system/layout';
import { Text } from './Text';

export interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  trailing?: ReactNode;
}

/** A label and its value, as on a receipt. */
export function ValueRow({ label, value, color, trailing }: ValueRowProps) {
  return (
    <Row
      accessible
      wrap
      justify="space-between"
      style={{ columnGap: 12, paddingHorizontal: 16, paddingVertical: 12 }}
    >
      <Text color="onSurfaceVariant">{label}</Text>
      <Row gap={8} style={{ flexShrink: 1 }}>
        <Text weight="semibold" color={color}>
          {value}
        </Text>
        {trailing}
      </Row>
    </Row>
  );
}
