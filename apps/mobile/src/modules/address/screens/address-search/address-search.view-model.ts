import type { Point, StopRole } from '@cargo-ride/contract';
import { useDispatch, useSelector } from 'react-redux';
import { readClipboard } from '../../../../core/device/clipboard';
import type { StackScreenProps } from '../../../../navigation/routes';
import {
  useMessageReading,
  type MessageReading,
} from '../../hooks/use-message-reading.hook';
import {
  useMyLocation,
  type MyLocation,
} from '../../hooks/use-my-location.hook';
import { useOrigin } from '../../hooks/use-origin.hook';
import { useStopEntry, type StopEntry } from '../../hooks/use-stop-entry.hook';
import { otherRole, type Draft } from '../../rules/draft';
import { selectDraft, stopsSwapped } from '../../store/draft.slice';

interface AddressSearchViewModel {
  draft: Draft;
  isComplete: boolean;
  inHand: StopRole;
  origin?: Point;
  entry: StopEntry;
  message: MessageReading;
  myLocation: MyLocation;
  takeInHand: (role: StopRole) => void;
  swap: () => void;
  paste: () => void;
  openDetails: (role: StopRole) => void;
  openSavedPlaces: () => void;
}

export function useAddressSearchViewModel({
  navigation,
  route,
}: StackScreenProps<'AddressSearch'>): AddressSearchViewModel {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const inHand = route.params.field;
  const message = useMessageReading(inHand);

  function takeInHand(field: StopRole): void {
    if (field !== inHand) navigation.setParams({ field });
  }

  return {
    draft,
    isComplete: !!draft.pickup.place && !!draft.dropoff.place,
    inHand,
    origin: useOrigin(inHand).known,
    entry: useStopEntry(inHand, message.read),
    message,
    myLocation: useMyLocation(inHand),
    takeInHand,
    swap() {
      dispatch(stopsSwapped());
      takeInHand(otherRole(inHand));
    },
    paste: () => readClipboard().then(message.read),
    openDetails: role => navigation.navigate('StopDetails', { role }),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
  };
}
