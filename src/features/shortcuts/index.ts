export { ShortcutBar } from './components/ShortcutBar';
