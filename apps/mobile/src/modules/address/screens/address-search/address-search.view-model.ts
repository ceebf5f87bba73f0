import { maxLength, type Point, type StopRole } from '@cargo-ride/contract';
import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readClipboard } from '../../../../core/device/clipboard';
import type { StackScreenProps } from '../../../../navigation/routes';
import { showToast } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { useBookingFlow } from '../../hooks/use-booking-flow.hook';
import { useKnownOptions } from '../../hooks/use-known-options.hook';
import {
  useMessageReading,
  type MessageReading,
} from '../../hooks/use-message-reading.hook';
import { useOrigin } from '../../hooks/use-origin.hook';
import {
  usePlaceSearch,
  type PlaceSearch,
} from '../../hooks/use-place-search.hook';
import { addressBookQuery } from '../../repositories/address-book.repository';
import { deviceQuery } from '../../repositories/device.repository';
import {
  messageQuery,
  searchQuery,
} from '../../repositories/places.repository';
import { stopAtDevice } from '../../rules/device-stop';
import {
  afterTyping,
  awaitedStreet,
  otherRole,
  textOf,
  type Draft,
} from '../../rules/draft';
import { mayBePastedMessage, saysMoreThanAnAddress } from '../../rules/message';
import { optionOnEnter, type PlaceOption } from '../../rules/place-options';
import { searchTermsOf } from '../../rules/search-terms';
import {
  optionPicked,
  placeChosen,
  selectDraft,
  stopsSwapped,
  textTyped,
} from '../../store/draft.slice';

interface AddressSearchViewModel {
  draft: Draft;
  isComplete: boolean;
  inHand: StopRole;
  origin?: Point;
  search: PlaceSearch;
  awaitsNumber: boolean;
  message: MessageReading;
  isLocating: boolean;
  takeInHand: (role: StopRole) => void;
  type: (text: string) => void;
  pick: (option: PlaceOption) => void;
  /** Enter, which takes the first row for the text as it is now. */
  submit: () => void;
  pickMyLocation: () => void;
  swap: () => void;
  paste: () => void;
  openDetails: (role: StopRole) => void;
  openSavedPlaces: () => void;
}

export function useAddressSearchViewModel({
  navigation,
  route,
}: StackScreenProps<'AddressSearch'>): AddressSearchViewModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const client = useQueryClient();
  const flow = useBookingFlow();
  const draft = useAppSelector(selectDraft);
  const role = route.params.field;
  const field = draft[role];
  const origin = useOrigin(role);
  const device = useQuery(deviceQuery);
  const message = useMessageReading(role);
  const search = usePlaceSearch(
    searchTermsOf(field, origin.assumed),
    useKnownOptions(),
    field.chosen ?? field.former,
  );

  function takeInHand(next: StopRole): void {
    if (next !== role) navigation.setParams({ field: next });
  }

  function pick(option: PlaceOption): void {
    dispatch(optionPicked({ role, option }));
    flow.advance(role);
  }

  async function offerAsMessage(text: string): Promise<void> {
    const terms = searchTermsOf(afterTyping(field, text), origin.assumed);
    const answers = Promise.all([
      client.fetchQuery(messageQuery(text, origin.assumed)),
      client.fetchQuery(searchQuery(terms)),
    ]);
    const [read, found] = (await flow.unlessOvertaken(role, answers)) ?? [];
    if (read && saysMoreThanAnAddress(read, role, found?.places[0]))
      message.read(text);
  }

  return {
    draft,
    isComplete: !!draft.pickup.chosen && !!draft.dropoff.chosen,
    inHand: role,
    origin: origin.known,
    search,
    awaitsNumber: !!awaitedStreet(field),
    message,
    isLocating: device.isFetching,
    takeInHand,
    type(text) {
      if (text.length > maxLength.query) return message.read(text);
      dispatch(textTyped({ role, text }));
      // If it fails, the text is still searched as typed.
      if (mayBePastedMessage(textOf(field), text))
        offerAsMessage(text).catch(noop);
    },
    pick,
    async submit() {
      if (field.chosen || !field.text.trim()) return flow.advance(role);
      const options = await flow.unlessOvertaken(role, search.settled());
      const option = options && optionOnEnter(options);
      if (option) pick(option);
    },
    async pickMyLocation() {
      const answer = await flow.unlessOvertaken(role, device.refetch());
      const { place, doubt, failure } = answer?.data ?? {};
      if (failure) showToast(t(`address.location.${failure}`), 'warning');
      if (!place) return;
      const saved = client.getQueryData(addressBookQuery.queryKey)?.saved;
      dispatch(placeChosen({ role, ...stopAtDevice({ place, doubt }, saved) }));
      flow.advance(role);
    },
    swap() {
      dispatch(stopsSwapped());
      takeInHand(otherRole(role));
    },
    paste: () => readClipboard().then(message.read),
    openDetails: flow.openDetails,
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
  };
}
