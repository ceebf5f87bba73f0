import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import {
  Button,
  Field,
  IconButton,
  Row,
  Sheet,
  Stack,
  Text,
  type SheetControl,
} from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { writeGoodsNote } from '../rules/goods-note';
import {
  maxCount,
  measures,
  presetCodes,
  readMeasure,
  type PresetCode,
} from '../rules/load';
import {
  goodsNoteTyped,
  measureTyped,
  presetCounted,
  selectBooking,
} from '../store/booking.slice';

const maxMeasureChars = 8;

export function GoodsSheet(sheet: SheetControl): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const booking = useAppSelector(selectBooking);
  const { typed } = booking.load;
  const note = writeGoodsNote(t, booking);
  const excess = note.length - maxLength.goodsNote;
  return (
    <Sheet {...sheet} title={t('quote.goods.title')}>
      <Stack gap={0.5}>
        {presetCodes.map(code => (
          <CountStepper key={code} code={code} />
        ))}
      </Stack>
      <Text weight="semibold">{t('quote.goods.somethingElse')}</Text>
      <Row wrap style={styles.measures}>
        {measures.map(measure => (
          <Stack key={measure} style={styles.measure}>
            <Field
              label={t(`quote.goods.measures.${measure}`)}
              inputMode="decimal"
              maxLength={maxMeasureChars}
              value={typed[measure] ?? ''}
              error={
                readMeasure(typed[measure]) === undefined
                  ? t('quote.goods.notANumber')
                  : undefined
              }
              onChangeText={text => dispatch(measureTyped({ measure, text }))}
            />
          </Stack>
        ))}
      </Row>
      <Field
        multiline
        label={t('quote.goods.note')}
        placeholder={t('common.optional')}
        hint={note ? t('quote.goods.driverReads', { note }) : undefined}
        error={excess > 0 ? t('quote.goods.tooLong', { excess }) : undefined}
        maxLength={maxLength.goodsNote}
        value={booking.goodsNote ?? ''}
        onChangeText={text => dispatch(goodsNoteTyped(text))}
      />
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}

function CountStepper({ code }: { code: PresetCode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const name = t(`quote.goods.presets.${code}`);
  const count = useAppSelector(selectBooking).load.counts[code] ?? 0;
  const setCount = (next: number) =>
    dispatch(presetCounted({ code, count: next }));
  return (
    <Row gap={0}>
      <Stack fill>
        <Text weight={count > 0 ? 'semibold' : 'regular'}>{name}</Text>
      </Stack>
      <IconButton
        icon="remove-circle-outline"
        color="link"
        label={t('quote.goods.fewer', { name })}
        disabled={count === 0}
        onPress={() => setCount(count - 1)}
      />
      <Stack style={styles.count}>
        <Field
          labelHidden
          label={name}
          inputMode="numeric"
          placeholder="0"
          maxLength={String(maxCount).length}
          value={count > 0 ? String(count) : ''}
          onChangeText={text => setCount(Number(text.replace(/\D/g, '')))}
        />
      </Stack>
      <IconButton
        icon="add-circle-outline"
        color="link"
        label={t('quote.goods.more', { name })}
        disabled={count === maxCount}
        onPress={() => setCount(count + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ space }) => ({
  count: { width: space(14) },
  measures: { alignItems: 'flex-start' },
  measure: { flexGrow: 1, flexBasis: '40%' },
}));
