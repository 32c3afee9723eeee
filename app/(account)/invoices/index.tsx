import { BillsScreen } from '@/features/bills';
import { LineTypeGuard } from '@/features/lines';

export default function BillsRoute() {
  return (
    <LineTypeGuard actionKey="view_bills">
      <BillsScreen />
    </LineTypeGuard>
  );
}
