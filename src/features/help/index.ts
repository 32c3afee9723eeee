export { ContactSheet } from './components/ContactSheet';
export { FaqScreen } from './screens/FaqScreen';
export { HelpScreen } from './screens/HelpScreen';
export { HelpTopicScreen } from './screens/HelpTopicScreen';
