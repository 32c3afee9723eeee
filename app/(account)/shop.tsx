import { ShopScreen } from '@/features/shop';

export default ShopScreen;
