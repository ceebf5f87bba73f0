import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, useTheme } from '../theme';
import { Text } from '../ui';
import { Credit } from './credit.component';
import type { MapCanvasProps } from './map.types';
import { mapLibreStyle } from './maplibre/map-style.web';
import {
  MapLibreContext,
  useMapLibre,
} from './maplibre/use-map-libre.hook.web';

export function MapCanvas({
  viewpoint,
  cameraKey,
  covered,
  lines,
  interactive,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const style = useMemo(() => mapLibreStyle(theme, lines), [theme, lines]);
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const { zoom } = viewpoint;
  const { lat, lng } = viewpoint.centre;
  const { top, bottom } = covered;
  const title = t('common.map');

  const { mapLibre, failed } = useMapLibre(container, {
    style,
    center: { lat, lng },
    zoom,
    maxZoom: 19,
    interactive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  const map = mapLibre?.map;

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', title);
  }, [map, title]);

  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  useEffect(() => {
    map?.setPadding({ top, bottom }).easeTo({ center: { lat, lng }, zoom });
  }, [map, top, bottom, lat, lng, zoom, cameraKey]);

  useEffect(
    () =>
      map?.on('click', ({ lngLat, originalEvent }) => {
        // A tap on a marker reaches the map too.
        if (originalEvent.target === map.getCanvas())
          onPress?.({ ...lngLat.wrap() });
      }).unsubscribe,
    [map, onPress],
  );

  return (
    <>
      <div ref={setContainer} style={{ height: '100%' }} />
      {mapLibre && (
        <MapLibreContext value={mapLibre}>{children}</MapLibreContext>
      )}
      {failed ? (
        <Text
          variant="caption"
          color="mapLabel"
          style={[styles.apology, { bottom }]}
        >
          {t('common.mapUnavailable')}
        </Text>
      ) : (
        <Credit side="left" bottom={bottom} />
      )}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  apology: { position: 'absolute', padding: space(3) },
}));
