export { leaveBooking } from './store/order.thunks';
