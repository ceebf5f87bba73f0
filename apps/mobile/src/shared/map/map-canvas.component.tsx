import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../theme';
import { Credit } from './credit.component';
import { toCamera, toLatLng, toPoint } from './google/coordinates';
import { googleMapStyle } from './google/map-style';
import type { MapCanvasProps } from './map.types';

export function MapCanvas({
  viewpoint,
  cameraKey,
  covered,
  lines,
  interactive,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const { colors } = useTheme();
  const map = useRef<GoogleMap>(null);
  const [ready, setReady] = useState(false);
  const { zoom } = viewpoint;
  const { lat, lng } = viewpoint.centre;
  const stroke = { strokeColor: colors.accent, strokeWidth: 4 };

  useEffect(() => {
    if (ready)
      map.current?.animateCamera(toCamera({ centre: { lat, lng }, zoom }));
  }, [ready, lat, lng, zoom, cameraKey]);

  return (
    <>
      <GoogleMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={googleMapStyle(colors)}
        initialCamera={toCamera(viewpoint)}
        // Android cannot pad a map that is not ready.
        mapPadding={ready ? { ...covered, left: 0, right: 0 } : undefined}
        liteMode={!interactive}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          // A tap on a marker reaches the map too.
          if (action !== 'marker-press') onPress?.(toPoint(coordinate));
        }}
      >
        {lines.road.length > 1 && (
          <Polyline {...stroke} coordinates={lines.road.map(toLatLng)} />
        )}
        {lines.gaps.map((gap, index) => (
          <Polyline
            {...stroke}
            key={index}
            coordinates={gap.map(toLatLng)}
            lineDashPattern={[6, 8]}
          />
        ))}
        {children}
      </GoogleMap>
      {/* Google's logo has the left corner. */}
      <Credit side="right" bottom={covered.bottom} />
    </>
  );
}
