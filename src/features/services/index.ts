export { SERVICE_CATEGORY_ICONS, parseServiceCategory } from './categories';
export { ActiveServices } from './components/ActiveServices';
export { ServiceStateTag } from './components/ServiceStateTag';
export { ServicesScreen } from './screens/ServicesScreen';
export { describeServicePrice } from './serviceEntries';
