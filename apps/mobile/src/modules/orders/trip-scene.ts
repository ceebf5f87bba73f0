import type { Point, Route } from '@cargo-ride/contract';
import type { Camera } from '../../shared/map';

type Trip = Route & { pickup: Point; dropoff: Point };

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
export function tripScene(trip: Trip, approaching?: Point | null): TripScene {
  const { pickup, dropoff } = trip;
  if (!approaching)
    return { camera: { fit: [pickup, dropoff] }, pickup, dropoff, route: trip };

  // Framing the van's block, and not the van, keeps the camera still between most fixes.
  const corners = [Math.floor, Math.ceil].map(round =>
    blockCorner(approaching, round),
  );
  return { camera: { fit: [pickup, ...corners] }, pickup };
}
