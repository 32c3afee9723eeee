import { DeleteAccountScreen } from '@/features/settings';

export default DeleteAccountScreen;
