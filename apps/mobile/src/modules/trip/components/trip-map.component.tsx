import type { Order } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { MapView } from '../../../shared/map';
import { tripScene } from '../../orders';

export function TripMap({ order }: { order: Order }): ReactElement {
  const { id, driverPosition } = order;
  // The van is drawn between its last two fixes, so the camera takes in both.
  const [leg, setLeg] = useState({ from: driverPosition, to: driverPosition });
  if (driverPosition?.at !== leg.to?.at)
    setLeg({ from: leg.to, to: driverPosition });

  return (
    <MapView
      {...tripScene(order, leg.from, leg.to)}
      vehicles={
        driverPosition
          ? [{ ...driverPosition, id, at: Date.parse(driverPosition.at) }]
          : []
      }
    />
  );
}
