import { OffersScreen } from '@/features/offers';

export default OffersScreen;
