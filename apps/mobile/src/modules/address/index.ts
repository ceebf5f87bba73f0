export { DetailsFields } from './components/details-fields.component';
export { PlaceList } from './components/place-list.component';
export { StopSummary } from './components/stop-summary.component';
export { useBookingFlow } from './hooks/use-booking-flow.hook';
export { useDetailsForm } from './hooks/use-details-form.hook';
export { useKnownOptions } from './hooks/use-known-options.hook';
export { useOrigin } from './hooks/use-origin.hook';
export { useSendAgain } from './hooks/use-send-again.hook';
export {
  addRecentPlaces,
  addressBookQuery,
} from './repositories/address-book.repository';
export { deviceQuery } from './repositories/device.repository';
export { pointNameQuery } from './repositories/places.repository';
export { joinParts } from './rules/address-text';
export { stopAtDevice } from './rules/device-stop';
export {
  pickedStopsOf,
  settledStopOf,
  textOf,
  type Draft,
} from './rules/draft';
export { fromStop, toStop } from './rules/order-stop';
export { bothCountries } from './rules/overview';
export type { PlaceOption } from './rules/place-options';
export { describeEntrance } from './rules/wording';
export {
  deviceFollowed,
  deviceLocated,
  draftOrdered,
  orderRepeated,
  placeChosen,
  selectDraft,
} from './store/draft.slice';
