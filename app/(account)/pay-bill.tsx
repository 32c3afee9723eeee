import { PayBillScreen } from '@/features/bills';

export default PayBillScreen;
