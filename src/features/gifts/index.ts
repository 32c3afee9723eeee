export { GiftsScreen } from './screens/GiftsScreen';
