import { ServicesScreen } from '@/features/services';

export default ServicesScreen;
