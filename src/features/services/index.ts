export { ActiveServices } from './components/ActiveServices';
export { ServicesScreen } from './screens/ServicesScreen';
