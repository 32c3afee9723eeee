import { RunRechargeScreen } from '@/features/repeats';

export default RunRechargeScreen;
