export { EditLineSheet } from './components/EditLineSheet';
export { ActiveLinePicker, LinePicker } from './components/LinePicker';
export { LineSwitcher } from './components/LineSwitcher';
export { LineTypeGuard } from './components/LineTypeGuard';
export { NoLinesState } from './components/NoLinesState';
export { RouteLineGuard } from './components/RouteLineGuard';
export { AddLineScreen } from './screens/AddLineScreen';
export { LinesScreen } from './screens/LinesScreen';
