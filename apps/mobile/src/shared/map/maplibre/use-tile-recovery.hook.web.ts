import type { Map } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import { useOnSocketConnect } from '../../../core/realtime/socket';
import { baseSource } from './map-style.web';

/** Loads the tiles that failed once the server is back, which MapLibre never does by itself. */
export function useTileRecovery(map?: Map): void {
  const hasHoles = useRef(false);
  useEffect(
    () =>
      map?.on('error', event => {
        if ('tile' in event) hasHoles.current = true;
        else console.error(event.error);
      }).unsubscribe,
    [map],
  );
  useOnSocketConnect(() => {
    if (hasHoles.current) map?.refreshTiles(baseSource);
    hasHoles.current = false;
  });
}
