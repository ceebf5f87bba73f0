import {
  maxLength,
  toE164,
  userText,
  type PlacedStop,
  type Stop,
} from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useFormat } from '../../../shared/format';

const schema = z.object({
  unit: userText(maxLength.unit),
  note: userText(maxLength.note),
  contactName: userText(maxLength.name),
  contactPhone: userText(maxLength.phone).refine(
    typed => !typed || toE164(typed),
  ),
});
type Typed = z.infer<typeof schema>;
type Details = Pick<Stop, keyof Typed>;

export interface DetailsForm extends Pick<
  UseFormReturn<Typed>,
  'control' | 'setValue'
> {
  isDirty: boolean;
  /** Undoes the edits that may still hold this stop's flat, code or contact. */
  letGoOf: (left: PlacedStop) => void;
  /** Makes a handler that runs only when every field is valid. */
  submitTo: (use: (details: Details) => void) => () => void;
}

/** A stop's flat, note and contact. Given another stop, the fields that nobody typed in follow it. */
export function useDetailsForm(stop: PlacedStop): DetailsForm {
  const format = useFormat();
  const { control, setValue, resetField, handleSubmit, formState } =
    useForm<Typed>({
      resolver: zodResolver(schema),
      values: {
        unit: stop.place.unit ?? '',
        note: stop.note ?? '',
        contactName: stop.contactName ?? '',
        contactPhone: format.phone(stop.contactPhone ?? ''),
      },
      resetOptions: { keepDirtyValues: true },
    });

  return {
    control,
    setValue,
    isDirty: Object.keys(formState.dirtyFields).length > 0,
    letGoOf(left) {
      for (const name of schema.keyof().options)
        if (name === 'unit' || left[name]) resetField(name);
    },
    submitTo: handler =>
      handleSubmit(({ unit, note, contactName, contactPhone }) =>
        handler({
          unit: unit || undefined,
          note: note || undefined,
          contactName: contactName || undefined,
          contactPhone: toE164(contactPhone, stop.place.country) ?? undefined,
        }),
      ),
  };
}
