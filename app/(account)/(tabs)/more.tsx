import { MoreScreen } from '@/features/more';

export default MoreScreen;
