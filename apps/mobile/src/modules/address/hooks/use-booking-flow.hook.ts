import type { StopRole } from '@cargo-ride/contract';
import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../../store/hooks';
import { nextStep, type Draft, type Step } from '../rules/draft';
import { selectDraft } from '../store/draft.slice';

interface BookingFlow {
  /** Opens whatever the draft needs next, over this screen. */
  advance: (inHand: StopRole) => void;
  /** The same, but Back does not return to this screen. */
  leave: (inHand: StopRole) => void;
  /** Opens the search with the cursor in this stop's field. */
  edit: (field: StopRole) => void;
  /** Opens this stop's pin, flat, note and contact. */
  openDetails: (role: StopRole) => void;
  /** Resolves to nothing if the customer changed that stop or left meanwhile. */
  unlessOvertaken: <Result>(
    role: StopRole,
    work: Promise<Result>,
  ) => Promise<Result | undefined>;
}

/** Reads the store when called, so that it sees what was dispatched a line before. */
export function useBookingFlow(): BookingFlow {
  const navigation = useNavigation();
  const store = useAppStore();
  const readDraft = (): Draft => selectDraft(store.getState());

  function prepareStep(inHand: StopRole): Step {
    const step = nextStep(readDraft(), inHand);
    if (step.name !== 'AddressSearch') Keyboard.dismiss();
    return step;
  }

  return {
    advance(inHand) {
      const { name, params } = prepareStep(inHand);
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    },
    leave(inHand) {
      const { name, params } = prepareStep(inHand);
      navigation.dispatch(StackActions.popTo(name, params));
    },
    edit: field =>
      navigation.navigate('AddressSearch', { field }, { pop: true }),
    openDetails: role => navigation.navigate('StopDetails', { role }),
    async unlessOvertaken(role, work) {
      const before = readDraft()[role];
      const result = await work;
      const after = readDraft()[role];
      const isUntouched = after === before || after.followsDevice;
      return isUntouched && navigation.isFocused() ? result : undefined;
    },
  };
}
