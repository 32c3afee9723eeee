import { BillsTabScreen } from '@/features/bills';

export default BillsTabScreen;
