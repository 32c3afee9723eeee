import { HistoryScreen } from '@/features/history';

export default HistoryScreen;
