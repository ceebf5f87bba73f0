import {
  maxLength,
  toE164,
  userText,
  type Country,
  type Stop,
  type StopRole,
} from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { useFormat } from '../../../shared/format';
import type { DraftStop } from '../rules/draft';
import { detailsTyped } from '../store/draft.slice';

const schema = z.object({
  unit: userText(maxLength.unit),
  note: userText(maxLength.note),
  contactPhone: userText(maxLength.phone).refine(
    typed => !typed || toE164(typed),
  ),
});
type Typed = z.infer<typeof schema>;
export type Details = Pick<Stop, keyof Typed>;

const readDetails = (
  { unit, note, contactPhone }: Typed,
  country?: Country,
): Details => ({
  unit: unit.trim() || undefined,
  note: note.trim() || undefined,
  contactPhone: toE164(contactPhone, country) ?? undefined,
});

export interface DetailsForm {
  control: Control<Typed>;
  /** Makes a handler that runs only when every field is valid. */
  submitTo: (use: (details: Details) => void) => () => void;
}

/** Each keystroke goes into the draft, so that neither Back nor a restart loses it. */
export function useDetailsForm(
  role: StopRole,
  { place, note, contactPhone }: DraftStop,
): DetailsForm {
  const dispatch = useDispatch();
  const format = useFormat();
  const country = place?.country;
  const { control, handleSubmit, subscribe } = useForm<Typed>({
    resolver: zodResolver(schema),
    defaultValues: {
      unit: place?.unit ?? '',
      note: note ?? '',
      contactPhone: format.phone(contactPhone ?? ''),
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type === 'change')
            dispatch(detailsTyped({ role, ...readDetails(values, country) }));
        },
      }),
    [subscribe, dispatch, role, country],
  );

  return {
    control,
    submitTo: handler =>
      handleSubmit(typed => handler(readDetails(typed, country))),
  };
}
