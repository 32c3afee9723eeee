import { AddLineScreen } from '@/features/lines';

export default AddLineScreen;
