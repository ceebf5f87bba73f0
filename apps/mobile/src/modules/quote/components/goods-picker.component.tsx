import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../../../shared/theme';
import { Chip } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { presetCodes, type PresetCode } from '../rules/load';
import { presetCounted, selectBooking } from '../store/booking.slice';
import { GoodsSheet } from './goods-sheet.component';

export function GoodsPicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { load, goodsNote } = useAppSelector(selectBooking);
  const [open, setOpen] = useState(false);
  const isDescribed =
    !!goodsNote?.trim() || Object.values(load.typed).some(Boolean);

  function chipOf(code: PresetCode): ReactElement {
    const count = load.counts[code] ?? 0;
    return (
      <Chip
        key={code}
        label={
          count > 0
            ? t(`quote.goods.counted.${code}`, { count })
            : t(`quote.goods.presets.${code}`)
        }
        selected={count > 0}
        onPress={() =>
          dispatch(presetCounted({ code, count: count > 0 ? 0 : 1 }))
        }
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={isDescribed ? 'create' : 'create-outline'}
          label={t('quote.goods.describe')}
          onPress={() => setOpen(true)}
        />
        {presetCodes.map(chipOf)}
      </ScrollView>
      <GoodsSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  strip: {
    marginHorizontal: -space(5),
    marginTop: -space(2),
    marginBottom: -space(1),
  },
  chips: { gap: space(2), paddingHorizontal: space(5) },
}));
