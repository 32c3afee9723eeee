import { StoresTabScreen } from '@/features/stores';

export default StoresTabScreen;
