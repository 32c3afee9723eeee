export { DataForecastRow } from './components/DataForecastRow';
export { LineDetailScreen } from './screens/LineDetailScreen';
