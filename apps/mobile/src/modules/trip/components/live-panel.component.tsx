import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import {
  ContactButtons,
  CorrectableStop,
  DriverSummary,
  ReportedProblem,
  WaitingClock,
} from '../../orders';

export function LivePanel({ order }: { order: Order }): ReactElement {
  const { status, driver, driverPosition, pickedUpAt } = order;
  const waiting = status === 'arrived' && driverPosition?.waiting;
  const nextStop = pickedUpAt ? 'dropoff' : 'pickup';
  return (
    <>
      <ReportedProblem order={order} />
      {waiting && <WaitingClock {...order} waiting={waiting} />}
      {driver && <DriverSummary driver={driver} />}
      <ContactButtons order={order} />
      <CorrectableStop key={nextStop} order={order} role={nextStop} />
    </>
  );
}
