export { useSettleUnansweredOrder } from './hooks/use-settle-unanswered-order.hook';
