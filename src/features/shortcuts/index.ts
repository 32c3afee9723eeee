export { LineSwitchHost } from './components/LineSwitchHost';
export { ShortcutBar } from './components/ShortcutBar';
export { EditShortcutsScreen } from './screens/EditShortcutsScreen';
