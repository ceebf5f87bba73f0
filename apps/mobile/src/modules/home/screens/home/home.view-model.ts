import type { Place, Point, ServedCity } from '@cargo-ride/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocationFailure } from '../../../../core/device/location';
import { serviceQuery } from '../../../../core/query/service.query';
import type { Camera, VehiclePin } from '../../../../shared/map';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  bothCountries,
  deviceFollowed,
  deviceQuery,
  placeChosen,
  pointNameQuery,
  selectDraft,
  textOf,
  useBookingFlow,
  useKnownOptions,
  useLikelyCity,
  usePickupFromDevice,
  type PlaceOption,
} from '../../../address';
import { useLeftBooking } from '../../../quote';
import { nearbyDriversQuery } from '../../repositories/nearby-driver.repository';

const shortcutCount = 3;
const districtZoom = 14;

interface HomeViewModel {
  camera: Camera;
  cameraKey: number;
  device?: Point;
  vehicles: VehiclePin[];
  locationFailure?: LocationFailure;
  pickup?: Place;
  /** The pickup, when it is not the device's dot. */
  pickupMark?: Point;
  draftText: string;
  shortcuts: PlaceOption[];
  isSampleMap: boolean;
  /** Offered in the demo, to a device that is in none of them. */
  startCities?: ServedCity[];
  locate: () => void;
  search: () => void;
  sendTo: (option: PlaceOption) => void;
  startIn: (city: ServedCity) => void;
}

export function useHomeViewModel(): HomeViewModel {
  usePickupFromDevice();
  useLeftBooking();

  const dispatch = useAppDispatch();
  const client = useQueryClient();
  const flow = useBookingFlow();
  const { pickup, dropoff } = useAppSelector(selectDraft);
  const device = useQuery(deviceQuery);
  const likelyCity = useLikelyCity();
  const [cameraKey, setCameraKey] = useState(0);

  const here = pickup.chosen?.place ?? device.data?.place;
  const service = useQuery(serviceQuery(here)).data;
  const isOffDemoMap = !!service?.demo && !service.cityIdHere;
  const centre = (!isOffDemoMap && here) || likelyCity?.centre;
  const nearby = useQuery({
    ...nearbyDriversQuery(centre),
    enabled: useIsFocused(),
  });
  // Pins that cannot be refreshed would promise vans that may have left.
  const vans = nearby.isSuccess && !nearby.isPaused ? nearby.data : [];

  return {
    camera: centre ? { centre, zoom: districtZoom } : bothCountries,
    cameraKey,
    device: device.data?.place,
    vehicles: vans.map(van => ({ ...van, at: nearby.dataUpdatedAt })),
    locationFailure: device.data?.failure,
    pickup: pickup.chosen?.place,
    pickupMark: pickup.followsDevice ? undefined : pickup.chosen?.place,
    draftText: textOf(dropoff),
    shortcuts: useKnownOptions().filter(
      ({ origin }, index) => origin === 'saved' || index < shortcutCount,
    ),
    isSampleMap: !!service?.demo?.sampleAddresses.length,
    startCities: isOffDemoMap ? service.cities : undefined,
    locate() {
      setCameraKey(cameraKey + 1);
      if (device.data?.place) dispatch(deviceFollowed());
      void device.refetch();
    },
    search: () => flow.edit('dropoff'),
    sendTo({ stop }) {
      dispatch(placeChosen({ role: 'dropoff', ...stop }));
      flow.advance('dropoff');
    },
    async startIn(city) {
      const place = await flow.unlessOvertaken(
        'pickup',
        client.fetchQuery(pointNameQuery(city.centre)),
      );
      if (place) dispatch(placeChosen({ role: 'pickup', place }));
    },
  };
}
