import type { Point, Route, StopRole } from '@cargo-ride/contract';
import type { VehicleProfile } from './vehicle-profile';

export interface Door extends Point {
  street?: string;
  /** Tells whose door the point is. Without `street`, it starts with the street. */
  address?: string;
}

type TripRoutes =
  /** One entry for each profile: null where that vehicle cannot get there. */
  | { reachable: true; routes: (Route | null)[] }
  | { reachable: false; stop?: StopRole };

export interface Router {
  /** Starts looking for a door's road, for the routes that name the same object. */
  expect(door: Door): void;
  routeTrip(
    pickup: Door,
    dropoff: Door,
    profiles: VehicleProfile[],
  ): Promise<TripRoutes>;
  /** The drive of a vehicle that is already on the road. */
  routeApproach(
    from: Point,
    to: Door,
    profile: VehicleProfile,
  ): Promise<Route | null>;
}
