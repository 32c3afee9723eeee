import { FindStoreScreen } from '@/features/stores';

export default FindStoreScreen;
