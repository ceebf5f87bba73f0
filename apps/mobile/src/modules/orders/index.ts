export { ActiveOrders } from './components/active-orders.component';
export { cacheOrder } from './order-cache';
export { activeOrdersQuery, useActiveOrders } from './hooks/use-orders.hook';
