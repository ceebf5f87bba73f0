import type { Map, MapOptions, Marker } from 'maplibre-gl';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useOnSocketConnect } from '../../../core/realtime/socket';
import { baseSource } from './map-style.web';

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
  const hasHoles = useRef(false);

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
        map.on('error', event => {
          if ('tile' in event) hasHoles.current = true;
          else console.error(event.error);
        });
        setOutcome({ mapLibre: { map, Marker: library.Marker } });
      })
      .catch(() => setOutcome({ failed: true }));
    return () => {
      wanted = false;
      map?.remove();
    };
  }, [container]);

  // MapLibre never loads a failed tile again by itself.
  useOnSocketConnect(() => {
    if (hasHoles.current) outcome.mapLibre?.map.refreshTiles(baseSource);
    hasHoles.current = false;
  });

  return outcome;
}
