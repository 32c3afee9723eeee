import { BillsScreen } from '@/features/bills';

export default BillsScreen;
