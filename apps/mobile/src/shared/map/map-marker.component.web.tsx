import type { Point } from '@cargo-ride/contract';
import type { Marker, MarkerOptions } from 'maplibre-gl';
import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { Animated, View } from 'react-native';
import { Touchable } from '../ui';
import { useGlide } from './glide';
import type { MapMarkerProps, VehicleMarkerProps } from './map.types';
import { MapLibreContext } from './maplibre/use-map-libre.hook.web';

function useMarker(
  { lat, lng }: Point,
  options: MarkerOptions,
  zIndex = 0,
): Marker {
  const mapLibre = use(MapLibreContext);
  if (!mapLibre) throw new Error('A marker must be inside a map');
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.zIndex = String(zIndex);
    return new mapLibre.Marker({ ...options, element }).setLngLat({ lat, lng });
  });
  useEffect(() => {
    marker.addTo(mapLibre.map);
    return () => void marker.remove();
  }, [marker, mapLibre]);
  return marker;
}

const drawIn = (marker: Marker, label: string, mark: ReactNode): ReactElement =>
  createPortal(
    <View role="img" aria-label={label}>
      {mark}
    </View>,
    marker.getElement(),
  );

export function MapMarker({
  point,
  label,
  anchor = 'center',
  zIndex,
  onDragEnd,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const marker = useMarker(point, { anchor, draggable: !!onDragEnd }, zIndex);
  const { lat, lng } = point;

  useEffect(() => {
    marker.setLngLat({ lat, lng });
  }, [marker, lat, lng]);

  useEffect(
    () =>
      marker.on('dragend', () => onDragEnd?.({ ...marker.getLngLat().wrap() }))
        .unsubscribe,
    [marker, onDragEnd],
  );

  if (!onPress) return drawIn(marker, label, children);
  return createPortal(
    <Touchable label={label} onPress={onPress}>
      {children}
    </Touchable>,
    marker.getElement(),
  );
}

const toXY = ({ lat, lng }: Point) => ({ x: lng, y: lat });

export function VehicleMarker({
  vehicle,
  label,
  children,
}: VehicleMarkerProps): ReactElement {
  const marker = useMarker(vehicle, {
    rotation: vehicle.heading,
    rotationAlignment: 'map',
    subpixelPositioning: true,
  });
  const [position] = useState(() => new Animated.ValueXY(toXY(vehicle)));
  const rotation = useGlide(vehicle, (fix, pace) =>
    Animated.timing(position, { ...pace, toValue: toXY(fix) }),
  );

  useEffect(() => {
    position.addListener(({ x, y }) => marker.setLngLat([x, y]));
    rotation.addListener(({ value }) => marker.setRotation(value));
    return () => {
      position.removeAllListeners();
      rotation.removeAllListeners();
    };
  }, [marker, position, rotation]);

  return drawIn(marker, label, children);
}
