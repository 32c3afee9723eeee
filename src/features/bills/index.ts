export { TotalDueCard } from './components/TotalDueCard';
export { BillsScreen, BillsTabScreen } from './screens/BillsScreen';
export { InvoiceScreen } from './screens/InvoiceScreen';
export { PayBillScreen } from './screens/PayBillScreen';
export { describeInvoiceStatus } from './invoiceLabels';
