import type { Point } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import {
  AnimatedRegion,
  Marker,
  MarkerAnimated,
  type Region,
} from 'react-native-maps';
import { useGlide } from './glide';
import { toLatLng, toPoint } from './google/coordinates';
import type { MapMarkerProps, VehicleMarkerProps } from './map.types';

const anchors = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

const toRegion = (point: Point): Region => ({
  ...toLatLng(point),
  latitudeDelta: 0,
  longitudeDelta: 0,
});

export function MapMarker({
  point,
  label,
  anchor = 'center',
  zIndex,
  onDragEnd,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={toLatLng(point)}
      anchor={anchors[anchor]}
      zIndex={zIndex}
      onPress={onPress}
      draggable={!!onDragEnd}
      onDragEnd={event => onDragEnd?.(toPoint(event.nativeEvent.coordinate))}
    >
      {children}
    </Marker>
  );
}

export function VehicleMarker({
  vehicle,
  label,
  children,
}: VehicleMarkerProps): ReactElement {
  const [region] = useState(() => new AnimatedRegion(toRegion(vehicle)));
  // `animateMarkerToCoordinate` jumps on iOS. The types ask for a `toValue` that is never read.
  const rotation = useGlide(vehicle, (fix, pace) =>
    region.timing({ ...pace, ...toRegion(fix), toValue: 0 }),
  );
  return (
    <MarkerAnimated
      flat
      accessibilityLabel={label}
      coordinate={{ latitude: region.latitude, longitude: region.longitude }}
      rotation={rotation}
      anchor={anchors.center}
      zIndex={1}
    >
      {children}
    </MarkerAnimated>
  );
}
