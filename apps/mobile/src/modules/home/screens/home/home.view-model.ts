import type { ServedCity, StopRole } from '@cargo-ride/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { LocationFailure } from '../../../../core/device/location';
import { serviceQuery } from '../../../../core/query/service.query';
import type { MapViewProps } from '../../../../shared/map';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  addressBookQuery,
  bothCountries,
  deviceFollowed,
  deviceLocated,
  deviceQuery,
  placeChosen,
  pointNameQuery,
  selectDraft,
  stopAtDevice,
  textOf,
  useBookingFlow,
  useKnownOptions,
  useOrigin,
  type PlaceOption,
} from '../../../address';
import { useActiveOrders } from '../../../orders';
import { leaveBooking } from '../../../quote';
import { nearbyDriversQuery } from '../../repositories/nearby-driver.repository';

const shortcutCount = 3;
const districtZoom = 14;

interface HomeViewModel {
  map: MapViewProps;
  locationFailure?: LocationFailure;
  pickupText?: string;
  /** That of a booking left unfinished. */
  dropoffText: string;
  shortcuts: PlaceOption[];
  isSampleMap: boolean;
  /** Offered in the demo, to a device that is in none of them. */
  startCities?: ServedCity[];
  locate: () => void;
  edit: (field: StopRole) => void;
  sendTo: (option: PlaceOption) => void;
  startIn: (city: ServedCity) => void;
}

export function useHomeViewModel(): HomeViewModel {
  const dispatch = useAppDispatch();
  const client = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const flow = useBookingFlow();
  const { pickup, dropoff } = useAppSelector(selectDraft);
  const [cameraKey, setCameraKey] = useState(0);

  const activeOrders = useActiveOrders().data;
  useEffect(() => {
    // Sending an order again passes through Home on its way to the quote.
    if (isFocused && navigation.isFocused())
      dispatch(leaveBooking(activeOrders));
  }, [isFocused, activeOrders, navigation, dispatch]);

  const saved = useQuery(addressBookQuery).data?.saved;
  const device = useQuery({
    ...deviceQuery,
    // Coming back renews an old fix, but does not ask again for a refused one.
    enabled: ({ state }) => isFocused || !state.data?.fix,
  });
  const { fix, failure } = device.data ?? {};
  // A fix that is being renewed may be yesterday's, so it is no pickup.
  const freshFix = device.isFetching ? undefined : fix;
  const located = useMemo(
    () => freshFix && stopAtDevice(freshFix, saved),
    [freshFix, saved],
  );
  // Once the customer has moved on from Home, a fix only fills an empty pickup.
  const isPickupDue =
    pickup.followsDevice &&
    pickup.chosen !== located &&
    (isFocused || !pickup.chosen);
  useEffect(() => {
    if (isPickupDue) dispatch(deviceLocated(located));
  }, [isPickupDue, located, dispatch]);

  const { known: here, likelyCity } = useOrigin('dropoff');
  const service = useQuery(serviceQuery(here)).data;
  const isOffDemoMap = !!service?.demo && !service.cityIdHere;
  const centre = (!isOffDemoMap && here) || likelyCity;
  const nearby = useQuery({
    ...nearbyDriversQuery(centre),
    enabled: isFocused,
  });
  // Pins that cannot be refreshed would promise vans that may have left.
  const vans = nearby.isSuccess && !nearby.isPaused ? nearby.data : [];

  return {
    map: {
      camera: centre ? { centre, zoom: districtZoom } : bothCountries,
      cameraKey,
      device: fix?.place,
      pickup: pickup.followsDevice ? undefined : pickup.chosen?.place,
      vehicles: vans.map(van => ({ ...van, at: nearby.dataUpdatedAt })),
    },
    locationFailure: failure,
    pickupText: pickup.chosen && textOf(pickup),
    dropoffText: textOf(dropoff),
    shortcuts: useKnownOptions().filter(
      ({ origin }, index) => origin === 'saved' || index < shortcutCount,
    ),
    isSampleMap: !!service?.demo?.sampleAddresses.length,
    startCities: isOffDemoMap ? service.cities : undefined,
    locate() {
      setCameraKey(cameraKey + 1);
      if (fix) dispatch(deviceFollowed());
      void device.refetch();
    },
    edit: flow.edit,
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
