export { DataForecastRow } from './components/DataForecastRow';
export { LineActions } from './components/LineActions';
export { LineDetailScreen } from './screens/LineDetailScreen';
