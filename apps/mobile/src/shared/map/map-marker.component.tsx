import type { ReactElement } from 'react';
import { MarkerAnimated } from 'react-native-maps';
import { toLatLng, toPoint } from './google/coordinates';
import type { MapMarkerProps } from './map.types';

const anchors = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function MapMarker({
  point,
  glide,
  label,
  anchor = 'center',
  zIndex,
  onDragEnd,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <MarkerAnimated
      accessibilityLabel={label}
      // `animateMarkerToCoordinate` jumps on iOS.
      coordinate={
        glide
          ? { latitude: glide.position.y, longitude: glide.position.x }
          : toLatLng(point)
      }
      rotation={glide?.rotation}
      flat={!!glide}
      anchor={anchors[anchor]}
      zIndex={zIndex}
      onPress={onPress}
      draggable={!!onDragEnd}
      onDragEnd={event => onDragEnd?.(toPoint(event.nativeEvent.coordinate))}
    >
      {children}
    </MarkerAnimated>
  );
}
