import { PaymentResultScreen } from '@/features/checkout';

export default PaymentResultScreen;
