import type { OrderStatus, Point, Route } from '@cargo-ride/contract';
import type { Camera } from '../../../shared/map';

type Trip = Route & { pickup: Point; dropoff: Point; status?: OrderStatus };

interface TripScene {
  camera: Camera;
  pickup: Point;
  dropoff?: Point;
  route?: Route;
}

/** About 300 m each way in Finland and Lithuania. */
const block = { lat: 0.003, lng: 0.005 };

const blockCorner = ({ lat, lng }: Point, round: typeof Math.floor): Point => ({
  lat: round(lat / block.lat) * block.lat,
  lng: round(lng / block.lng) * block.lng,
});

/** What the map shows of a trip: a van's way to the pickup, or else the whole route. */
export function tripScene(trip: Trip, ...fixes: (Point | null)[]): TripScene {
  const { pickup, dropoff, status } = trip;
  const isFetching = status === 'accepted' || status === 'arrived';
  const van = fixes.filter(fix => fix !== null);
  if (!isFetching || van.length === 0)
    return { camera: { fit: [pickup, dropoff] }, pickup, dropoff, route: trip };

  // Framing the van's block, and not the van, keeps the camera still between most fixes.
  const corners = van.flatMap(fix => [
    blockCorner(fix, Math.floor),
    blockCorner(fix, Math.ceil),
  ]);
  return { camera: { fit: [pickup, ...corners] }, pickup };
}
