import { languages } from '@cargo-ride/contract';
import { i18n } from '../../../shared/i18n';
import { readGoodsNote, writeGoodsNote } from './goods-note';
import { itemsOf, maxCount, presetCodes } from './load';

const t = i18n.getFixedT('en');

it("lists the load before the customer's own words, and nothing twice", () => {
  const load = {
    counts: { sofa: 1, box: 3 },
    typed: { length: '120,5', kg: '1 200' },
  };

  expect(writeGoodsNote(t, { load, goodsNote: ' 1 sofa, fragile ' })).toBe(
    '1 sofa, 3 boxes, 120.5 cm / 1200 kg, fragile',
  );
});

it.each(languages)('reads back every count of every item in %s', language => {
  for (let count = 1; count <= maxCount; count++) {
    const counts = Object.fromEntries(presetCodes.map(code => [code, count]));
    const goods = {
      load: { counts, typed: {} },
      goodsNote: 'glass, 2 floors up',
    };

    expect(
      readGoodsNote(writeGoodsNote(i18n.getFixedT(language), goods)),
    ).toEqual(goods);
  }
});

it.each([
  { length: '200', width: '80.5', height: '40', kg: '35' },
  { length: '200' },
  { kg: '900' },
])('reads back an item of %j', typed => {
  const load = { counts: {}, typed };
  const read = readGoodsNote(writeGoodsNote(t, { load }));

  expect(itemsOf(read.load)).toEqual(itemsOf(load));
  expect(read.goodsNote).toBeUndefined();
});

it.each(['a piano', '1 sofa bed', '100 boxes', '0 sofas', '1,200 kg'])(
  'keeps "%s" as words',
  note =>
    expect(readGoodsNote(note)).toEqual({
      load: { counts: {}, typed: {} },
      goodsNote: note,
    }),
);
