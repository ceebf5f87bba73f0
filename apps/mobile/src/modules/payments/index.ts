export {
  DebtNotice,
  DebtStaysNotice,
} from './components/debt-notice.component';
export { PayerSheet } from './components/payer-sheet.component';
export { PaymentPickerSheet } from './components/payment-picker-sheet.component';
export { usePaymentLabel } from './hooks/use-payment-label.hook';
export { usePaymentMethods } from './hooks/use-payment-methods.hook';
export { defaultMethodChosen, type PaymentChoice } from './payment-types';
export { withPayer } from './with-payer';
