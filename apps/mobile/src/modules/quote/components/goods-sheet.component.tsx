import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import {
  Button,
  Field,
  Row,
  Sheet,
  Stack,
  Text,
  type SheetControl,
} from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { writeGoodsNote } from '../rules/goods-note';
import { measures, presetCodes, readMeasure } from '../rules/load';
import {
  goodsNoteTyped,
  measureTyped,
  presetCounted,
  selectBooking,
} from '../store/booking.slice';
import { CountStepper } from './count-stepper.component';

const maxMeasureChars = 8;

export function GoodsSheet(sheet: SheetControl): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const booking = useAppSelector(selectBooking);
  const { counts, typed } = booking.load;
  const note = writeGoodsNote(t, booking);
  const excess = note.length - maxLength.goodsNote;
  return (
    <Sheet {...sheet} title={t('quote.goods.title')}>
      <Stack gap={0.5}>
        {presetCodes.map(code => (
          <CountStepper
            key={code}
            name={t(`quote.goods.presets.${code}`)}
            count={counts[code] ?? 0}
            onChange={count => dispatch(presetCounted({ code, count }))}
          />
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

const useStyles = createStyles(() => ({
  measures: { alignItems: 'flex-start' },
  measure: { flexGrow: 1, flexBasis: '40%' },
}));
