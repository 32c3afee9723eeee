export { LineSwitcher } from './components/LineSwitcher';
export { NoLinesState } from './components/NoLinesState';
export { AddLineScreen } from './screens/AddLineScreen';
export { LinesScreen } from './screens/LinesScreen';
