export { OfferSheet } from './components/OfferSheet';
export { OffersScreen } from './screens/OffersScreen';
