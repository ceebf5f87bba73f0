import type { DriverState } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { serviceQuery } from '../../../core/query/service.query';
import { MapView } from '../../../shared/map';
import { useAppSelector } from '../../../store/hooks';
import { tripScene } from '../../orders';
import { cityCentreOf } from '../rules/duty';
import { positionSlice } from '../store/position.slice';

export function DriverMap({ driver }: { driver: DriverState }): ReactNode {
  const fix = useAppSelector(positionSlice.selectors.fix);
  const service = useQuery(serviceQuery()).data;
  const vehicles = fix ? [{ ...fix, id: 'own' }] : [];
  const trip = driver.job ?? driver.offer;
  if (trip) return <MapView {...tripScene(trip, fix)} vehicles={vehicles} />;

  const centre = fix ?? cityCentreOf(driver, service);
  return (
    centre && <MapView camera={{ centre, zoom: 14 }} vehicles={vehicles} />
  );
}
