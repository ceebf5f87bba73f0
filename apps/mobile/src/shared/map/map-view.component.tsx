import { use, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { createStyles } from '../theme';
import { CoveredEdges } from '../ui';
import { linesOf, viewpointOf, type Size } from './framing';
import { MapCanvas } from './map-canvas.component';
import type { Camera, DrawnRoute } from './map.types';
import { Markers, type Marks } from './markers.component';

export interface MapViewProps extends Marks {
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
          viewpoint={viewpointOf(camera, lines.road, size, padding)}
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

const useStyles = createStyles(({ colors }) => ({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapLand },
  still: { pointerEvents: 'none' },
}));
