import { Card } from '@/components/Card';
import type { Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { UnitRing } from './UnitRing';

export function UnitsCard({ line }: { line: Line }) {
  return (
    <Card>
      <Row align="flex-start">
        {line.units.map(balance => (
          <UnitRing key={balance.kind} balance={balance} />
        ))}
      </Row>
    </Card>
  );
}
