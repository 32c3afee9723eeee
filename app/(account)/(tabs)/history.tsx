import { HistoryTabScreen } from '@/features/history';

export default HistoryTabScreen;
