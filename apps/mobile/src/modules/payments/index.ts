export {
  DebtNotice,
  DebtStaysNotice,
} from './components/debt-notice.component';
export { PayerSheet } from './components/payer-sheet.component';
export { PaymentPickerSheet } from './components/payment-picker-sheet.component';
export {
  usePaymentLabel,
  usePaymentMethods,
} from './hooks/use-payment-methods.hook';
export { withPayer } from './repositories/with-payer';
export type { PaymentChoice } from './rules/payment-types';
export { defaultMethodChosen } from './store/payments.actions';
