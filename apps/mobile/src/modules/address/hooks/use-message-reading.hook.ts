import {
  maxLength,
  stopRoleSchema,
  type OtherAddress,
  type ParsedMessage,
  type StopRole,
} from '@cargo-ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { SheetControl } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { messageQuery } from '../repositories/places.repository';
import { fromMessage } from '../rules/choice';
import {
  castOf,
  roleFor,
  swapped,
  withOther,
  type Cast,
} from '../rules/message';
import { placeChosen, selectDraft, textTyped } from '../store/draft.slice';
import { useBookingFlow } from './use-booking-flow.hook';
import { useOrigin } from './use-origin.hook';

export interface MessageReading {
  sheet: SheetControl;
  text: string;
  /** Opens the sheet on this text. */
  read: (text: string) => void;
  isTooLong: boolean;
  /** What is shown answers the text as it is now. */
  isCurrent: boolean;
  cast: Cast;
  notice: ParsedMessage['notice'];
  error: Error | null;
  retry: () => void;
  swap: () => void;
  roleFor: (other: OtherAddress) => StopRole;
  take: (other: OtherAddress) => void;
  confirm: () => void;
}

/** The server reads few long messages a minute, so edits are sent once the typing pauses. */
const editPauseMs = 400;

interface Message {
  text: string;
  open: boolean;
  isEdited?: boolean;
  /** The reading, once the customer has changed it. */
  recast?: Cast;
}

/** Nothing from a pasted message enters the draft until the customer confirms it. */
export function useMessageReading(inHand: StopRole): MessageReading {
  const dispatch = useAppDispatch();
  const flow = useBookingFlow();
  const field = useAppSelector(selectDraft)[inHand];
  const [message, setMessage] = useState<Message>({ text: '', open: false });
  const { text, open, isEdited } = message;

  const isTooLong = text.length > maxLength.message;
  const isReadable = open && !!text.trim() && !isTooLong;
  const query = useQuery({
    ...messageQuery(
      text,
      useOrigin(inHand).assumed,
      isEdited ? editPauseMs : 0,
    ),
    enabled: isReadable,
    placeholderData: isReadable ? keepPreviousData : undefined,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const cast =
    message.recast ?? castOf(query.data ?? { stops: [], others: [] }, inHand);
  const close = (): void => setMessage({ ...message, open: false });

  return {
    sheet: { open, onClose: close },
    text,
    read: next =>
      setMessage({ text: next, open: true, isEdited: open && !!text }),
    isTooLong,
    isCurrent: query.isSuccess && !query.isPlaceholderData,
    cast,
    notice: query.data?.notice,
    error: query.error,
    retry: query.refetch,
    swap: () => setMessage({ ...message, recast: swapped(cast) }),
    roleFor: other => roleFor(other, cast, inHand),
    take: other =>
      setMessage({ ...message, recast: withOther(cast, other, inHand) }),
    confirm() {
      // Pasted into one field, the message may name only the other's stop.
      if (field.text === text) dispatch(textTyped({ role: inHand, text: '' }));
      for (const role of stopRoleSchema.options) {
        const stop = cast[role];
        if (stop) dispatch(placeChosen({ role, ...fromMessage(stop) }));
      }
      close();
      flow.advance(cast.pickup ? 'pickup' : 'dropoff');
    },
  };
}
