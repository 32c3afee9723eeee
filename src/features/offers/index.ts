export { OffersScreen } from './screens/OffersScreen';
