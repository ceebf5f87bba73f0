export { DetailsFields } from './components/details-fields.component';
export { PlaceList } from './components/place-list.component';
export { RoutePill } from './components/route-pill.component';
export { StopSummary } from './components/stop-summary.component';
export { useBookingFlow } from './hooks/use-booking-flow.hook';
export { useDetailsForm } from './hooks/use-details-form.hook';
export { useKnownOptions } from './hooks/use-known-options.hook';
export { useLikelyCity } from './hooks/use-likely-city.hook';
export { useOrigin } from './hooks/use-origin.hook';
export { usePickupFromDevice } from './hooks/use-pickup-from-device.hook';
export { useRememberStops } from './hooks/use-remember-stops.hook';
export { useSendAgain } from './hooks/use-send-again.hook';
export { deviceQuery } from './repositories/device.repository';
export { pointNameQuery } from './repositories/places.repository';
export { joinParts } from './rules/address-text';
export { settledStopOf, textOf } from './rules/draft';
export { fromStop, toStop } from './rules/order-stop';
export { bothCountries } from './rules/overview';
export type { PlaceOption } from './rules/place-options';
export { describeEntrance } from './rules/wording';
export {
  deviceFollowed,
  draftOrdered,
  orderRepeated,
  placeChosen,
  selectDraft,
} from './store/draft.slice';
