import { StoreDetailScreen } from '@/features/stores';

export default StoreDetailScreen;
