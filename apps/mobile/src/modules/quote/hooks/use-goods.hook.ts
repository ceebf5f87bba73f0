import { maxLength } from '@cargo-ride/contract';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../../../shared/format';
import { joinParts } from '../../address';
import {
  itemsOf,
  type Load,
  type LoadItem,
  type Measure,
  type PresetCode,
} from '../rules/load';
import {
  goodsNoteTyped,
  measureTyped,
  presetCounted,
  selectBooking,
} from '../store/booking.slice';

export interface Goods {
  load: Load;
  items: LoadItem[];
  /** What the driver reads. */
  note: string;
  setCount: (code: PresetCode, count: number) => void;
  setMeasure: (measure: Measure, text: string) => void;
  setNote: (note: string) => void;
}

export function useGoods(): Goods {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { load, goodsNote } = useSelector(selectBooking);
  const items = itemsOf(load);

  function describe({
    code,
    count,
    length,
    width,
    height,
    kg,
  }: LoadItem): string {
    if (code !== 'typed') return t(`quote.goods.counted.${code}`, { count });
    const size = [length, width, height]
      .filter(Boolean)
      .map(cm => format.number(cm))
      .join(' × ');
    return joinParts(
      [size && `${size} cm`, kg > 0 && `${format.number(kg)} kg`],
      ' / ',
    );
  }

  return {
    load,
    items,
    note:
      goodsNote ?? items.map(describe).join(', ').slice(0, maxLength.goodsNote),
    setCount: (code, count) => dispatch(presetCounted({ code, count })),
    setMeasure: (measure, text) => dispatch(measureTyped({ measure, text })),
    setNote: note => dispatch(goodsNoteTyped(note)),
  };
}
