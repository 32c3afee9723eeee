import { PayAllScreen } from '@/features/checkout';

export default PayAllScreen;
