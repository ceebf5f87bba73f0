import type { Place, Point } from '@cargo-ride/contract';
import type { Camera } from '../../../shared/map';

/** What a map shows before anything is known of where the customer is. */
export const bothCountries = { centre: { lat: 59, lng: 24.5 }, zoom: 4 };

/** Close enough to tell a place's doors apart, or else wide enough to find it. */
export function cameraOn(
  place: Place | undefined,
  doors: Point[],
  near?: Point,
): Camera {
  if (!place) return near ? { centre: near, zoom: 15 } : bothCountries;
  if (doors.length > 0) return { fit: [place, ...doors], maxZoom: 17.5 };
  return { centre: place, zoom: place.precision === 'area' ? 13 : 16.5 };
}
