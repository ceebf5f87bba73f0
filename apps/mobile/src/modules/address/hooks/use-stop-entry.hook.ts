import { maxLength, type Place, type StopRole } from '@cargo-ride/contract';
import { noop, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { messageQuery, searchQuery } from '../repositories/places.repository';
import { isSameAddress } from '../rules/address-text';
import { doubtAbout, textOf, type Guesswork } from '../rules/draft';
import { saysMoreThanAnAddress } from '../rules/message-roles';
import type { PlaceOption } from '../rules/place-options';
import { searchTermsOf } from '../rules/search-terms';
import {
  knownStopChosen,
  placeChosen,
  selectDraft,
  textTyped,
} from '../store/draft.slice';
import { useBookingFlow } from './use-booking-flow.hook';
import { useOrigin } from './use-origin.hook';
import { usePlaceSearch, type PlaceSearch } from './use-place-search.hook';

/** No keyboard adds this many characters at once. */
const pastedChars = 20;

export interface StopEntry {
  search: PlaceSearch;
  /** A street was just picked, and the cursor waits for its number. */
  awaitsNumber: boolean;
  type: (text: string) => void;
  pick: (option: PlaceOption) => void;
  pickTop: () => void;
}

const isBareStreet = (place: Place): boolean =>
  place.precision === 'street' && !place.houseNumber;

/** The ways in which one field gets its place. A pasted message goes to `onMessage`. */
export function useStopEntry(
  role: StopRole,
  onMessage: (text: string) => void,
): StopEntry {
  const dispatch = useDispatch();
  const client = useQueryClient();
  const flow = useBookingFlow();
  const stop = useSelector(selectDraft)[role];
  const near = useOrigin(role).assumed;
  const search = usePlaceSearch(searchTermsOf(stop, near));
  const pickedStreet =
    !stop.place &&
    stop.anchor &&
    isBareStreet(stop.anchor) &&
    stop.text === `${stop.anchor.label} `
      ? stop.anchor
      : undefined;

  function pick(
    { origin, stop: { place, ...details } }: PlaceOption,
    guesswork?: Guesswork,
  ): void {
    if (origin !== 'search') {
      dispatch(knownStopChosen({ role, place, ...details }));
    } else if (
      isBareStreet(place) &&
      !(pickedStreet && isSameAddress(pickedStreet, place))
    ) {
      dispatch(textTyped({ role, text: `${place.label} `, anchor: place }));
    } else {
      const doubt = doubtAbout(place, guesswork);
      dispatch(
        placeChosen({ role, place, ...details, doubt, text: stop.text }),
      );
    }
    flow.advance(role);
  }

  async function offerAsMessage(text: string): Promise<void> {
    const answers = Promise.all([
      client.fetchQuery(messageQuery(text, near)),
      client.fetchQuery(searchQuery(searchTermsOf({ ...stop, text }, near))),
    ]);
    const [message, found] = (await flow.unlessOvertaken(role, answers)) ?? [];
    if (message && saysMoreThanAnAddress(message.stops, found?.places[0]))
      onMessage(text);
  }

  return {
    search,
    awaitsNumber: !!pickedStreet,
    pick,
    type(text) {
      if (text.length > maxLength.query) return onMessage(text);
      dispatch(textTyped({ role, text }));
      // If it fails, the text is still searched as typed.
      if (text.length - textOf(stop).length >= pastedChars)
        offerAsMessage(text).catch(noop);
    },
    async pickTop() {
      if (stop.place || !stop.text.trim()) return flow.advance(role);
      const [top] = (await flow.unlessOvertaken(role, search.settled())) ?? [];
      if (top) pick(top, { tied: top.tied, ignored: top.ignored });
    },
  };
}
