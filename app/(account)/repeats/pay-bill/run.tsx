import { RunBillPaymentScreen } from '@/features/repeats';

export default RunBillPaymentScreen;
