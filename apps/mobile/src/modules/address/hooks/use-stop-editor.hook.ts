import type {
  Place,
  PlacedEntrance,
  PlacedStop,
  Point,
} from '@cargo-ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Camera } from '../../../shared/map';
import { doorsQuery, pointNameQuery } from '../repositories/places.repository';
import { unnamedPin } from '../rules/address-text';
import { isAboutPin, type Choice, type Doubt } from '../rules/choice';
import { atDoor, followingUnit, unitAtDoor } from '../rules/doors';
import { bothCountries, cameraOn } from '../rules/overview';
import {
  addressAfterMove,
  hasLeftDoor,
  isNudge,
  movedTo,
  pinnedAt,
} from '../rules/pin';
import { overHeld } from '../rules/same-door';
import { useDetailsForm, type DetailsForm } from './use-details-form.hook';

export interface StopEditor {
  camera: Camera;
  /** The address, at the pin. */
  place: Place;
  /** What is still to be asked. Moving the pin answers where the door is, but not which. */
  doubt?: Doubt;
  /** The address that a long move took away. */
  left?: Place;
  /** Those of the building that the pin is at. */
  doors: PlacedEntrance[];
  form: DetailsForm;
  /** The staircase and flat, as they are typed. */
  unit: string;
  isChanged: boolean;
  isFinished: boolean;
  /** The middle of a town is no door, and a pin needs its name. */
  isReady: boolean;
  movePin: (point: Point) => void;
  pickDoor: (door: PlacedEntrance) => void;
  /** Takes the pin to the door that a retyped staircase or flat is behind. */
  followUnit: (typed: string) => void;
  keepAddress: () => void;
  replaceAddress: (found: Choice) => void;
  /** Makes a handler that is given the whole edited stop, once it is valid. */
  submitTo: (use: (stop: PlacedStop) => void) => () => void;
  /** Leaves the screen without asking about the edit. */
  finish: (leave: () => void) => void;
}

interface Edit {
  original?: Choice;
  /** What a nudge is measured from, and keeps. */
  address?: Place;
  pin?: Point;
}

/** A stop's pin and details as one edit, which changes nothing until it is submitted. */
export function useStopEditor(stop?: Choice, near?: Point): StopEditor {
  // Read once: a late fix must not move the map under a finger.
  const [first] = useState({ stop, near });
  const [edit, setEdit] = useState<Edit>({
    original: stop,
    address: stop?.place,
  });
  const { original, address } = edit;
  const point = edit.pin ?? address ?? first.near ?? bothCountries.centre;

  const needsName = !address || !!(edit.pin && !isNudge(address, point));
  const found = useQuery({
    ...pointNameQuery(point),
    enabled: needsName,
    placeholderData: keepPreviousData,
  });
  const named =
    needsName && found.data
      ? addressAfterMove(address ?? found.data, found.data)
      : (address ?? unnamedPin(point));
  const place = edit.pin ? pinnedAt(named, point) : named;

  const isMoved = !!edit.pin || address !== original?.place;
  const isNaming = needsName && (found.isPending || found.isPlaceholderData);
  const form = useDetailsForm(original ? movedTo(original, place) : { place });

  const left =
    original && hasLeftDoor(original.place, place) ? original : undefined;
  const letGoOf = useEffectEvent(form.letGoOf);
  useEffect(() => {
    if (left) letGoOf(left);
  }, [left]);

  const firstDoors = useQuery(doorsQuery(original?.place)).data ?? [];
  const doors = useQuery(doorsQuery(named)).data ?? [];
  const unit = useWatch({ control: form.control, name: 'unit' });

  const [exit, setExit] = useState<{ leave: () => void }>();
  // In an effect, so that the screen's guard has been lifted by then.
  useEffect(() => {
    exit?.leave();
  }, [exit]);

  return {
    camera: cameraOn(original?.place, firstDoors, first.near),
    place,
    doors,
    unit,
    doubt: isMoved && isAboutPin(original?.doubt) ? undefined : original?.doubt,
    left: left?.place,
    form,
    isChanged: isMoved || original !== first.stop || form.isDirty,
    isFinished: !!exit,
    isReady: !isNaming && place.precision !== 'area',
    movePin: to => setEdit({ ...edit, pin: to }),
    pickDoor(door) {
      setEdit({ original, address: atDoor(place, door) });
      form.setValue('unit', unitAtDoor(unit, door), { shouldDirty: true });
    },
    followUnit(typed) {
      const next = followingUnit(place, doors, { before: unit, after: typed });
      if (next && !isNaming) setEdit({ original, address: next });
    },
    keepAddress: () =>
      setEdit({
        original,
        address: original && pinnedAt(original.place, point),
      }),
    replaceAddress(picked) {
      if (original && hasLeftDoor(original.place, picked.place))
        form.letGoOf(original);
      const next = overHeld(picked, original);
      setEdit({ original: next, address: next.place });
    },
    submitTo: handler =>
      form.submitTo(({ unit: typed, ...details }) =>
        handler({ place: { ...place, unit: typed }, ...details }),
      ),
    finish: leave => setExit(earlier => earlier ?? { leave }),
  };
}
