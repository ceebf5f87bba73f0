export { useLeftBooking } from './hooks/use-left-booking.hook';
