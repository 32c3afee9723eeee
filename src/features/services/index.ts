export { CATEGORY_ICONS, parseCategory } from './categories';
export { ActiveServices } from './components/ActiveServices';
export { ServiceStateTag } from './components/ServiceStateTag';
export { ServicesScreen } from './screens/ServicesScreen';
export { describePrice } from './serviceEntries';
