export { ActiveOrders } from './components/active-orders.component';
export { cacheOrder } from './order-cache';
