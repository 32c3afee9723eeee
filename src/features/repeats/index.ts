export { useAssistantPublication, useAssistantWithdrawal } from './hooks/useAssistantShortcuts';
export { NewTemplateScreen } from './screens/NewTemplateScreen';
export { RunBillPaymentScreen, RunRechargeScreen } from './screens/RunBuiltInScreen';
export { RunTemplateScreen } from './screens/RunTemplateScreen';
export { TemplatesScreen } from './screens/TemplatesScreen';
