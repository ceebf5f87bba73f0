import type { Map, MapOptions, Marker } from 'maplibre-gl';
import { createContext, useEffect, useEffectEvent, useState } from 'react';

interface MapLibre {
  map: Map;
  Marker: typeof Marker;
}

export const MapLibreContext = createContext<MapLibre | undefined>(undefined);

const afterNextPaint = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

/** Loads MapLibre and starts a map once the screen's own content is on show. */
export function useMapLibre(
  container: HTMLElement | null,
  options: Omit<MapOptions, 'container'>,
): { mapLibre?: MapLibre; failed?: boolean } {
  const [outcome, setOutcome] = useState<ReturnType<typeof useMapLibre>>({});
  const currentOptions = useEffectEvent(() => options);

  useEffect(() => {
    if (!container) return;
    let map: Map | undefined;
    let wanted = true;
    afterNextPaint()
      .then(() => import('./library.web'))
      .then(library => {
        if (!wanted) return;
        // Throws where there is no WebGL.
        map = new library.Map({ ...currentOptions(), container });
        setOutcome({ mapLibre: { map, Marker: library.Marker } });
      })
      .catch(() => setOutcome({ failed: true }));
    return () => {
      wanted = false;
      map?.remove();
    };
  }, [container]);

  return outcome;
}
