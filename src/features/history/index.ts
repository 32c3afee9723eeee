export { ReportProblemSheet } from './components/ReportProblemSheet';
export { TransactionList } from './components/TransactionList';
export { formatMonth } from './monthLabels';
export { HistoryScreen, HistoryTabScreen } from './screens/HistoryScreen';
export { TransactionScreen } from './screens/TransactionScreen';
