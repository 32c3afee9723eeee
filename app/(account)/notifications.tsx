import { InboxScreen } from '@/features/notifications';

export default InboxScreen;
