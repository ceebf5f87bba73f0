import type { PaymentType } from '@cargo-ride/contract';
import { useSelector } from 'react-redux';
import { usePaymentMethods, type PaymentChoice } from '../../payments';
import { selectPayment } from '../rules/preselection';
import { selectBooking } from '../store/booking.slice';

/** What would pay if Request were tapped now. */
export const usePayment = (allowed: PaymentType[]): PaymentChoice | undefined =>
  selectPayment(
    allowed,
    usePaymentMethods().data,
    useSelector(selectBooking).payment,
  );
