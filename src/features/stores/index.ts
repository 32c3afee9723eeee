export { StoreStatusText } from './components/StoreStatusText';
export { useNearestOpenStore } from './hooks/useNearestOpenStore';
export { StoreDetailScreen } from './screens/StoreDetailScreen';
export { FindStoreScreen, StoresTabScreen } from './screens/StoresScreen';
export { formatDistance } from './storeLabels';
