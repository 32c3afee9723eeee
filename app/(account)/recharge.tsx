import { RechargeScreen } from '@/features/recharge';

export default RechargeScreen;
