export {
  renderDocument,
  renderFigures,
  renderValueTable,
} from '@/components/documents/documentLayout';
export { useShareDocument } from '@/components/documents/useShareDocument';
export { downloadBytes } from '@/data/api/download';
export { ReportProblemSheet } from './components/ReportProblemSheet';
export { TransactionList } from './components/TransactionList';
export { formatMonth } from './monthLabels';
export { HistoryScreen, HistoryTabScreen } from './screens/HistoryScreen';
export { TransactionScreen } from './screens/TransactionScreen';
