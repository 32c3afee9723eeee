export { openCheckout } from './checkoutStore';
export { CheckoutHost } from './components/CheckoutHost';
export { OpenAttemptBanners } from './components/OpenAttemptBanners';
export { PaymentSourceField } from './components/PaymentSourceField';
export { RepeatButton } from './components/RepeatButton';
export { useConfirmation } from './hooks/useConfirmation';
export { usePaymentSource } from './hooks/usePaymentSource';
export { PaymentResultScreen } from './screens/PaymentResultScreen';
