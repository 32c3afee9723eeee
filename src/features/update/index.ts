export { MinimumVersionGuard } from './components/MinimumVersionGuard';
