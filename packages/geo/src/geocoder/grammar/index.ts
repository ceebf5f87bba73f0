import type { Country } from '@cargo-ride/contract';
import { finland } from './finland';
import type { Grammar } from './grammar';
import { lithuania } from './lithuania';

export type * from './grammar';

export const grammars: Record<Country, Grammar> = {
  FI: finland,
  LT: lithuania,
};
