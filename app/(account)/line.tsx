import { LineDetailScreen } from '@/features/lineDetail';

export default LineDetailScreen;
