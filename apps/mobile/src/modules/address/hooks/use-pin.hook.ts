import type { Place, Point } from '@cargo-ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { pointNameQuery } from '../repositories/places.repository';
import { nameOf, unnamedPin } from '../rules/address-text';
import type { DraftStop } from '../rules/draft';
import { isNudge, relabel } from '../rules/pin';

export interface Pin {
  /** The address, at the pin. */
  place: Place;
  /** Where later nudges are measured from. */
  anchor: Place;
  /** The address that a long move took away. */
  replaced?: Place;
  isMoved: boolean;
  isNaming: boolean;
  move: (point: Point) => void;
  keepAddress: () => void;
}

export function usePin(stop: DraftStop, start: Point): Pin {
  const [moved, setMoved] = useState<Point>();
  const [anchor, setAnchor] = useState(stop.place && stop.anchor);
  const { lat, lng } = moved ?? start;
  const point = { lat, lng };

  const isKept = !!anchor && (!moved || isNudge(anchor, point));
  const found = useQuery({
    ...pointNameQuery(point),
    enabled: !isKept,
    placeholderData: keepPreviousData,
  });
  const address =
    !isKept && found.data
      ? relabel(anchor, found.data)
      : (anchor ?? unnamedPin(point));
  const isRenamed =
    anchor && anchor.precision !== 'area' && nameOf(anchor) !== nameOf(address);

  return {
    place: { ...address, ...point },
    anchor: address,
    replaced: isRenamed ? anchor : undefined,
    isMoved: !!moved,
    isNaming: !isKept && (found.isPending || found.isPlaceholderData),
    move: setMoved,
    keepAddress: () => setAnchor(anchor && { ...anchor, ...point }),
  };
}
