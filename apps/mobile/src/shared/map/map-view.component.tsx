import { stopRoleSchema, type Point } from '@cargo-ride/contract';
import { use, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { createStyles } from '../theme';
import { CoveredEdges, Icon, StopMark } from '../ui';
import { linesOf, viewpointFitting, type Size } from './framing';
import { MapCanvas } from './map-canvas.component';
import { MapMarker, VehicleMarker } from './map-marker.component';
import type { Camera, DoorPin, DrawnRoute, VehiclePin } from './map.types';
import { DeviceMark, DoorMark, VanMark } from './marks.component';

interface Marks {
  device?: Point;
  pickup?: Point;
  dropoff?: Point;
  /** Moved by dragging it or by tapping the map. */
  pin?: { point: Point; onMove: (point: Point) => void };
  doors?: DoorPin[];
  vehicles?: VehiclePin[];
}

interface MapViewProps extends Marks {
  /** The map moves when this changes in value, and otherwise stays where the user put it. */
  camera: Camera;
  /** Change it to go back to an unchanged camera. */
  cameraKey?: string | number;
  /** Room around fitted points. */
  padding?: number;
  route?: DrawnRoute;
  interactive?: boolean;
}

/** Fills its parent: Google's map on phones, and the server's own in a browser. */
export function MapView({
  camera,
  cameraKey,
  padding = 40,
  route,
  interactive = true,
  ...marks
}: MapViewProps): ReactElement {
  const styles = useStyles();
  const covered = use(CoveredEdges);
  // By its parts, since an order is a new object at every fix.
  const { polyline, gaps } = route ?? {};
  const lines = useMemo(() => linesOf({ polyline, gaps }), [polyline, gaps]);
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const height = layout.height - covered.top - covered.bottom;
    // A screen hidden under another has no size, and keeps its view.
    if (layout.width > 0 && height > 0)
      setSize({ width: layout.width, height });
  }

  return (
    <View
      testID="map"
      onLayout={measure}
      style={[styles.map, !interactive && styles.still]}
    >
      {size && (
        <MapCanvas
          viewpoint={
            'fit' in camera
              ? viewpointFitting(
                  [...camera.fit, ...lines.road],
                  size,
                  padding,
                  camera.maxZoom,
                )
              : camera
          }
          cameraKey={cameraKey}
          covered={covered}
          lines={lines}
          interactive={interactive}
          onPress={marks.pin?.onMove}
        >
          <Markers {...marks} />
        </MapCanvas>
      )}
    </View>
  );
}

function Markers({
  device,
  pin,
  doors,
  vehicles,
  ...stops
}: Marks): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {device && (
        <MapMarker point={device} label={t('common.myLocation')}>
          <DeviceMark />
        </MapMarker>
      )}
      {stopRoleSchema.options.map(
        role =>
          stops[role] && (
            <MapMarker
              key={role}
              point={stops[role]}
              label={t(`common.stops.${role}`)}
            >
              <StopMark outlined role={role} />
            </MapMarker>
          ),
      )}
      {doors?.map(door => (
        <MapMarker
          key={`${door.lat},${door.lng},${door.label}`}
          point={door}
          label={door.label}
          // Above the pin, whose head would hide the next door.
          zIndex={2}
          onPress={door.onPress}
        >
          <DoorMark {...door} />
        </MapMarker>
      ))}
      {vehicles?.map(vehicle => (
        <VehicleMarker
          key={vehicle.id}
          vehicle={vehicle}
          label={t('common.vehicle')}
        >
          <VanMark />
        </VehicleMarker>
      ))}
      {pin && (
        <MapMarker
          point={pin.point}
          label={t('common.pin')}
          anchor="bottom"
          zIndex={1}
          onDragEnd={pin.onMove}
        >
          <Icon name="location" size={44} />
        </MapMarker>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapLand },
  still: { pointerEvents: 'none' },
}));
