import { smallVan, van } from '../testing/a-quote';
import { misfitOf } from './fit';
import { itemsOf, readMeasure, type Load } from './load';

const lacking = (load: Partial<Load>) =>
  [smallVan, van].map(
    vehicle =>
      misfitOf(itemsOf({ counts: {}, typed: {}, ...load }), vehicle)?.lacks ??
      'fits',
  );

it.each<[string, Partial<Load>, string[]]>([
  ['nothing', {}, ['fits', 'fits']],
  ['a sofa', { counts: { sofa: 1 } }, ['length', 'fits']],
  ['a fridge, which must stand', { counts: { fridge: 1 } }, ['height', 'fits']],
  ['two pallets', { counts: { pallet: 2 } }, ['pallets', 'fits']],
  ['thirty boxes', { counts: { box: 30 } }, ['room', 'fits']],
  [
    'a tall item that can lie down',
    { typed: { length: '40', width: '40', height: '165' } },
    ['fits', 'fits'],
  ],
  ['a long pipe', { typed: { width: '400' } }, ['length', 'length']],
  ['a weight alone', { typed: { kg: '600,5' } }, ['payload', 'fits']],
])('judges %s', (_, load, verdicts) => {
  expect(lacking(load)).toEqual(verdicts);
});

it.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  ['1 200', 1200],
  ['1,200', undefined],
  ['-3', undefined],
  ['big', undefined],
])('reads the measure "%s" as %s', (typed, value) => {
  expect(readMeasure(typed)).toBe(value);
});
