import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { MapView } from '../../../shared/map';
import { tripScene } from '../../orders';

export function TripMap({ order }: { order: Order }): ReactElement {
  const { id, driverPosition } = order;
  return (
    <MapView
      {...tripScene(order, driverPosition)}
      vehicles={
        driverPosition
          ? [{ ...driverPosition, id, at: Date.parse(driverPosition.at) }]
          : []
      }
    />
  );
}
