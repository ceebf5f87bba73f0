import {
  isActiveStatus,
  type Order,
  type OrderStatus,
} from '@cargo-ride/contract';

export type Phase = 'matching' | 'live' | 'ended';

export const phases: Record<OrderStatus, Phase> = {
  requested: 'matching',
  matching: 'matching',
  accepted: 'live',
  arrived: 'live',
  picked_up: 'live',
  // For the moment it takes Trip complete to open.
  delivered: 'live',
  cancelled: 'ended',
  no_driver_found: 'ended',
};

/** Not after the customer's own cancellation, nor while the goods are in another van. */
export const canRetry = ({ cancelledBy, pickedUpAt }: Order): boolean =>
  cancelledBy !== 'customer' && !pickedUpAt;

export const canCancel = ({ status, pickedUpAt }: Order): boolean =>
  isActiveStatus(status) && !pickedUpAt;

/** Why a trip on screen may be out of date. A driver's long silence makes cancelling free. */
export function stalenessOf(
  { driverPosition, pickedUpAt }: Order,
  isDriverSilent: boolean,
): 'reconnecting' | 'silent' | 'lastKnownPosition' {
  if (!driverPosition) return 'reconnecting';
  return isDriverSilent && !pickedUpAt ? 'silent' : 'lastKnownPosition';
}
