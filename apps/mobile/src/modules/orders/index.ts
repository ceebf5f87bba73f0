export { ActiveOrders } from './components/active-orders.component';
export { cacheOrder } from './order-cache';
export { activeOrdersQuery } from './hooks/use-orders.hook';
export { useActiveOrders } from './hooks/use-orders.hook';
