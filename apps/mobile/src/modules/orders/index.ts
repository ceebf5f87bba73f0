export { ActiveOrders } from './components/active-orders.component';
export { CancelAction } from './components/cancel-action.component';
export { ContactButtons } from './components/contact-buttons.component';
export { CorrectableStop } from './components/correctable-stop.component';
export { DriverSummary } from './components/driver-summary.component';
export { PaymentResult } from './components/payment-result.component';
export { StarPicker } from './components/stars.component';
export { BothStops, StopLine } from './components/stop-line.component';
export {
  ReportedProblem,
  SupportButton,
  SupportNotice,
} from './components/support.component';
export { WaitingClock } from './components/waiting-clock.component';
export { withOrder } from './components/with-order.component';
export { useContact, useSupport } from './hooks/use-contact.hook';
export { useActiveOrders, useEndingSeen } from './hooks/use-orders.hook';
export { useHasWaitingRatings, useRating } from './hooks/use-rating.hook';
export { cacheOrder } from './repositories/order-cache';
export { stageOf } from './rules/order-stage';
export { tripScene } from './rules/trip-scene';
