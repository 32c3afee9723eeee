import { HelpTopicScreen } from '@/features/help';

export default HelpTopicScreen;
