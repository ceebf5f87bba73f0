import type { VehicleClass } from '@cargo-ride/contract';
import { z } from 'zod';

export const presetCodes = [
  'sofa',
  'box',
  'pallet',
  'bed',
  'fridge',
  'washer',
  'bicycle',
] as const;
export type PresetCode = (typeof presetCodes)[number];

export const measures = ['length', 'width', 'height', 'kg'] as const;
export type Measure = (typeof measures)[number];

export const maxCount = 99;

export const loadSchema = z.object({
  counts: z.partialRecord(z.enum(presetCodes), z.int()),
  /** One more item, as typed: centimetres and kilograms. */
  typed: z.partialRecord(z.enum(measures), z.string()),
});
export type Load = z.infer<typeof loadSchema>;

export type SizeCm = VehicleClass['loadSpaceCm'];

interface Goods extends SizeCm {
  kg: number;
  /** Travels standing on the floor. */
  upright?: boolean;
}

export interface LoadItem extends Goods {
  code: PresetCode | 'typed';
  count: number;
}

/** Common sizes, erring on the large side. */
const presets: Record<PresetCode, Goods> = {
  sofa: { length: 210, width: 90, height: 85, kg: 60 },
  box: { length: 60, width: 40, height: 40, kg: 15 },
  pallet: { length: 120, width: 80, height: 110, kg: 300, upright: true },
  bed: { length: 200, width: 160, height: 40, kg: 60 },
  fridge: { length: 65, width: 60, height: 180, kg: 70, upright: true },
  washer: { length: 60, width: 60, height: 85, kg: 75, upright: true },
  bicycle: { length: 170, width: 45, height: 100, kg: 15 },
};

/** Reads "1,5", "1.5" and "1 200". "1,200" could be either, so it is not read. */
export function readMeasure(typed = ''): number | undefined {
  const digits = typed.replace(/\s/g, '').replace(',', '.');
  return /^(\d+(\.\d{0,2})?)?$/.test(digits) ? Number(digits) : undefined;
}

export function itemsOf({ counts, typed }: Load): LoadItem[] {
  const read = (measure: Measure): number => readMeasure(typed[measure]) ?? 0;
  const items: LoadItem[] = [
    ...presetCodes.map(code => ({
      code,
      count: counts[code] ?? 0,
      ...presets[code],
    })),
    {
      code: 'typed',
      count: measures.some(read) ? 1 : 0,
      length: read('length'),
      width: read('width'),
      height: read('height'),
      kg: read('kg'),
    },
  ];
  return items.filter(item => item.count > 0);
}
