export { OfferSheet } from './components/OfferSheet';
export { OffersScreen, OffersTabScreen } from './screens/OffersScreen';
