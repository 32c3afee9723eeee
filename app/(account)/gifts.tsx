import { GiftsScreen } from '@/features/gifts';

export default GiftsScreen;
