import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { MapView } from '../../../shared/map';
import { tripScene } from '../../orders/trip-scene';

export function TripMap({ order }: { order: Order }): ReactElement {
  const { id, status, driverPosition } = order;
  return (
    <MapView
      {...tripScene(order, status === 'accepted' ? driverPosition : null)}
      vehicles={
        driverPosition
          ? [{ ...driverPosition, id, at: Date.parse(driverPosition.at) }]
          : []
      }
    />
  );
}
