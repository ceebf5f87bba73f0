import { maxLength, type Point, type StopRole } from '@cargo-ride/contract';
import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readClipboard } from '../../../../core/device/clipboard';
import { serviceQuery } from '../../../../core/query/service.query';
import type { StackScreenProps } from '../../../../navigation/routes';
import { showToast } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import type { MessageSheetProps } from '../../components/message-sheet.component';
import { useBookingFlow } from '../../hooks/use-booking-flow.hook';
import { useKnownOptions } from '../../hooks/use-known-options.hook';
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
import {
  mayBePastedMessage,
  saysMoreThanAnAddress,
  type CastStop,
} from '../../rules/message';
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
  /** Something to type on the bundled sample map, whose towns nobody knows. */
  samples: string[];
  message: MessageSheetProps;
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
  const demo = useQuery(serviceQuery()).data?.demo;
  const [pasted, setPasted] = useState<string>();
  const closeMessage = (): void => setPasted(undefined);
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
      setPasted(text);
  }

  function takeMessage(stops: CastStop[]): void {
    // Pasted into one field, the message may name only the other's stop.
    if (field.text === pasted) dispatch(textTyped({ role, text: '' }));
    for (const stop of stops) dispatch(placeChosen(stop));
    closeMessage();
    flow.advance(stops[0]?.role ?? role);
  }

  return {
    draft,
    isComplete: !!draft.pickup.chosen && !!draft.dropoff.chosen,
    inHand: role,
    origin: origin.known,
    search,
    awaitsNumber: !!awaitedStreet(field),
    samples: demo?.sampleAddresses ?? [],
    message: {
      pasted,
      inHand: role,
      onConfirm: takeMessage,
      onClose: closeMessage,
    },
    isLocating: device.isFetching,
    takeInHand,
    type(text) {
      if (text.length > maxLength.query) return setPasted(text);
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
      const { fix, failure } = answer?.data ?? {};
      if (failure) showToast(t(`address.location.${failure}`), 'warning');
      if (!fix) return;
      const saved = client.getQueryData(addressBookQuery.queryKey)?.saved;
      dispatch(placeChosen({ role, ...stopAtDevice(fix, saved) }));
      flow.advance(role);
    },
    swap() {
      dispatch(stopsSwapped());
      takeInHand(otherRole(role));
    },
    paste: () => readClipboard().then(setPasted),
    openDetails: flow.openDetails,
  };
}
