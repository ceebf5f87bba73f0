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
import type { Goods } from '../hooks/use-goods.hook';
import { measures, presetCodes, readMeasure } from '../rules/load';
import { CountStepper } from './count-stepper.component';

const maxMeasureChars = 8;

export function GoodsSheet({
  goods,
  ...sheet
}: SheetControl & { goods: Goods }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { counts, typed } = goods.load;
  return (
    <Sheet {...sheet} title={t('quote.goods.title')}>
      <Stack gap={0.5}>
        {presetCodes.map(code => (
          <CountStepper
            key={code}
            name={t(`quote.goods.presets.${code}`)}
            count={counts[code] ?? 0}
            onChange={count => goods.setCount(code, count)}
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
              onChangeText={text => goods.setMeasure(measure, text)}
            />
          </Stack>
        ))}
      </Row>
      <Field
        multiline
        label={t('quote.goods.note')}
        placeholder={t('common.optional')}
        hint={`${goods.note.length}/${maxLength.goodsNote}`}
        maxLength={maxLength.goodsNote}
        value={goods.note}
        onChangeText={goods.setNote}
      />
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  measures: { alignItems: 'flex-start' },
  measure: { flexGrow: 1, flexBasis: '40%' },
}));
