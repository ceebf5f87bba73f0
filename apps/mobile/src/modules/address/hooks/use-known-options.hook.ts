import { useQuery } from '@tanstack/react-query';
import { addressBookQuery } from '../repositories/address-book.repository';
import { knownOptions, type PlaceOption } from '../rules/place-options';

export const useKnownOptions = (): PlaceOption[] =>
  useQuery({ ...addressBookQuery, select: knownOptions }).data ?? [];
