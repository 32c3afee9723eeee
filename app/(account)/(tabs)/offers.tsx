import { OffersTabScreen } from '@/features/offers';

export default OffersTabScreen;
