import {
  maxLength,
  type ParsedMessage,
  type StopRole,
} from '@cargo-ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { SheetControl } from '../../../shared/ui';
import { messageQuery } from '../repositories/places.repository';
import { writeAddress } from '../rules/address-text';
import { doubtAbout } from '../rules/draft';
import { castStops, type CastStop } from '../rules/message-roles';
import { placeChosen } from '../store/draft.slice';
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
  stops: CastStop[];
  notice: ParsedMessage['notice'];
  error: Error | null;
  retry: () => void;
  swap: () => void;
  confirm: () => void;
}

/** Nothing from a pasted message enters the draft until the customer confirms it. */
export function useMessageReading(inHand: StopRole): MessageReading {
  const dispatch = useDispatch();
  const flow = useBookingFlow();
  const [message, setMessage] = useState({
    text: '',
    open: false,
    swapped: false,
  });
  const { text, open, swapped } = message;

  const isTooLong = text.length > maxLength.message;
  const isReadable = !!text.trim() && !isTooLong;
  const query = useQuery({
    ...messageQuery(text, useOrigin(inHand).assumed),
    enabled: open && isReadable,
    placeholderData: open && isReadable ? keepPreviousData : undefined,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const stops = castStops(query.data?.stops ?? [], inHand, swapped);
  const close = (): void => setMessage({ ...message, open: false });

  return {
    sheet: { open, onClose: close },
    text,
    read: next => setMessage({ text: next, open: true, swapped: false }),
    isTooLong,
    isCurrent: query.isSuccess && !query.isPlaceholderData,
    stops,
    notice: query.data?.notice,
    error: query.error,
    retry: query.refetch,
    swap: () => setMessage({ ...message, swapped: !swapped }),
    confirm() {
      for (const { tied, ignored, ...stop } of stops) {
        const doubt = doubtAbout(stop.place, { tied, ignored });
        dispatch(
          placeChosen({ ...stop, doubt, text: writeAddress(stop.place) }),
        );
      }
      close();
      flow.advance(stops[0]?.role ?? inHand);
    },
  };
}
