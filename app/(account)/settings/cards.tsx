import { SavedCardsScreen } from '@/features/settings';

export default SavedCardsScreen;
