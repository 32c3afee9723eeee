export { FaqScreen } from './screens/FaqScreen';
export { HelpScreen } from './screens/HelpScreen';
export { HelpTopicScreen } from './screens/HelpTopicScreen';
