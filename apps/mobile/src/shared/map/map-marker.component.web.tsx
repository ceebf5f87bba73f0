import { use, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Touchable } from '../ui';
import type { MapMarkerProps } from './map.types';
import { MapLibreContext } from './maplibre/use-map-libre.hook.web';

export function MapMarker({
  point: { lat, lng },
  glide,
  label,
  anchor = 'center',
  zIndex = 0,
  onDragEnd,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const mapLibre = use(MapLibreContext);
  if (!mapLibre) throw new Error('A marker must be inside a map');
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.zIndex = String(zIndex);
    return new mapLibre.Marker({
      element,
      anchor,
      draggable: !!onDragEnd,
      rotation: glide?.firstHeading,
      rotationAlignment: glide ? 'map' : 'auto',
      subpixelPositioning: !!glide,
    }).setLngLat({ lat, lng });
  });

  useEffect(() => {
    marker.addTo(mapLibre.map);
    return () => void marker.remove();
  }, [marker, mapLibre]);

  useEffect(() => {
    if (!glide) marker.setLngLat({ lat, lng });
  }, [marker, glide, lat, lng]);

  useEffect(() => {
    glide?.position.addListener(({ x, y }) => marker.setLngLat([x, y]));
    glide?.rotation.addListener(({ value }) => marker.setRotation(value));
    return () => {
      glide?.position.removeAllListeners();
      glide?.rotation.removeAllListeners();
    };
  }, [marker, glide]);

  useEffect(
    () =>
      marker.on('dragend', () => onDragEnd?.({ ...marker.getLngLat().wrap() }))
        .unsubscribe,
    [marker, onDragEnd],
  );

  return createPortal(
    onPress ? (
      <Touchable label={label} onPress={onPress}>
        {children}
      </Touchable>
    ) : (
      <View role="img" aria-label={label}>
        {children}
      </View>
    ),
    marker.getElement(),
  );
}
