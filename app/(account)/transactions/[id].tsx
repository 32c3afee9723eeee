import { TransactionScreen } from '@/features/history';

export default TransactionScreen;
