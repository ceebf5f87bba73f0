import type { Point } from '@cargo-ride/contract';
import type { Camera, LatLng } from 'react-native-maps';
import type { Viewpoint } from '../map.types';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export const toCamera = ({ centre, zoom }: Viewpoint): Camera => ({
  center: toLatLng(centre),
  // Google's tiles are half as wide, so it counts one level higher.
  zoom: zoom + 1,
  heading: 0,
  pitch: 0,
});
