import { InvoiceScreen } from '@/features/bills';

export default InvoiceScreen;
