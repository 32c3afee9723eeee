import { DevicesScreen } from '@/features/settings';

export default DevicesScreen;
