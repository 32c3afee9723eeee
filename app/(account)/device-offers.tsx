import { LineTypeGuard } from '@/features/lines';
import { OffersScreen } from '@/features/offers';

export default function OffersRoute() {
  return (
    <LineTypeGuard actionKey="view_offers">
      <OffersScreen />
    </LineTypeGuard>
  );
}
