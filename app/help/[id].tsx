import { FaqScreen } from '@/features/help';

export default FaqScreen;
