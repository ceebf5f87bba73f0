import { isApproximate, type Entrance, type Place } from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import { joinParts, localityOf, splitUnit, writeAddress } from './address-text';
import type { Doubt } from './choice';
import type { PlaceOption } from './place-options';

function spellUnit(t: TFunction, unit = ''): string {
  const { stair, flat } = splitUnit(unit);
  return (
    joinParts(
      [
        stair && t('address.row.stair', { stair }),
        flat && t('address.row.flat', { flat }),
      ],
      ', ',
    ) || unit
  );
}

/** "Door B", or "Loading dock 2". */
export const describeEntrance = (
  t: TFunction,
  { kind, ref, flats }: Entrance,
): string =>
  joinParts(
    [t(`address.entrance.${kind}`), ref?.replaceAll(';', ', ') ?? flats],
    ' ',
  );

/** A few words on what is uncertain of a row or a stop. */
function caveatOf(t: TFunction, place: Place, doubt?: Doubt): string | false {
  if (doubt && doubt.reason !== 'inexact') {
    const { reason, words } = doubt;
    if (words) return t('address.row.ignored', { words });
    const isNamed = reason === 'tie' || reason === 'farOff';
    return t(`address.row.${isNamed ? reason : 'check'}`);
  }
  if (!isApproximate(place)) return false;
  if (place.typedAddress)
    return t('address.row.needsPin', { address: place.typedAddress });
  if (place.precision === 'interpolated') return t('address.row.estimated');
  return !!place.houseNumber && t('address.row.unknownNumber');
}

/** A saved place goes by its name, and a known place's note stands in its second line. */
export const doorOf = (t: TFunction, { origin, stop }: PlaceOption): string =>
  joinParts(
    [
      origin !== 'saved' && spellUnit(t, stop.place.unit),
      origin === 'search' && stop.note,
    ],
    ', ',
  );

export function subtitleOf(
  t: TFunction,
  { origin, stop }: PlaceOption,
): string {
  const { place, note, doubt } = stop;
  const caveat = caveatOf(t, place, doubt);
  switch (origin) {
    case 'saved':
      return joinParts([caveat, writeAddress(place), note ?? place.town]);
    case 'recent':
      return joinParts([
        t('address.row.recent'),
        caveat,
        place.town,
        note,
        stop.contactName,
      ]);
    case 'search': {
      // The postcode gives way, so that most rows keep to two lines.
      const hasRoom = !caveat && place.precision !== 'place';
      const postcode = hasRoom ? place.postcode : undefined;
      return joinParts([
        caveat,
        localityOf({ ...place, postcode, typedAddress: undefined }),
      ]);
    }
  }
}

function whereThePinIs(t: TFunction, place: Place): string {
  const {
    label,
    houseNumber: number,
    between,
    nearestNumber: nearest,
    typedAddress: address,
  } = place;
  if (between) {
    const [low, high] = between;
    return t('address.doubt.between', { number, low, high });
  }
  if (nearest) return t('address.doubt.nearest', { number, nearest });
  if (address) return t('address.doubt.unmapped', { address, label });
  return t('address.doubt.wide', { label });
}

/** Asks first whether it is the right address, and then where its door is. */
export const questionOf = (
  t: TFunction,
  place: Place,
  { reason, words }: Doubt,
): string =>
  joinParts(
    [
      reason === 'partMatch' &&
        words &&
        `${t('address.row.ignored', { words })}.`,
      reason !== 'inexact' &&
        t(`address.doubt.${reason}`, { words, town: place.town }),
      isApproximate(place) && whereThePinIs(t, place),
    ],
    ' ',
  );
