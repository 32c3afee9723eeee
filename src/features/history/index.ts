export { ReportProblemSheet } from './components/ReportProblemSheet';
export { TransactionList } from './components/TransactionList';
export { HistoryScreen, HistoryTabScreen } from './screens/HistoryScreen';
export { TransactionScreen } from './screens/TransactionScreen';
