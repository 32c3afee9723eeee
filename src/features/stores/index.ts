export { StoreStatusText } from './components/StoreStatusText';
export { useNearestOpenStore } from './hooks/useNearestOpenStore';
export { formatDistance } from './storeLabels';
