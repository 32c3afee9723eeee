import { Card, Divider } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/data/api/schema';
import { DataForecastRow } from '@/features/lineDetail';
import { useOpenAction } from '@/navigation/useOpenAction';

import { UnitRing } from './UnitRing';

export function UnitsCard({ line }: { line: Line }) {
  const openAction = useOpenAction();
  const openLineDetail = () => openAction('check_units');

  return (
    <Card isFlush>
      {/* A screen reader focuses each ring, and opens Line detail from the row below. */}
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={openLineDetail}
        style={{ flexDirection: 'row', paddingHorizontal: 6, paddingTop: 16, paddingBottom: 12 }}
      >
        {line.units.map(balance => (
          <UnitRing key={balance.kind} balance={balance} />
        ))}
      </Touchable>
      <Divider isInset />
      <DataForecastRow line={line} onPress={openLineDetail} />
    </Card>
  );
}
