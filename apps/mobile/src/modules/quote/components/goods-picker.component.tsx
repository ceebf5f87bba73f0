import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../../../shared/theme';
import { Chip } from '../../../shared/ui';
import type { Goods } from '../hooks/use-goods.hook';
import { presetCodes, type PresetCode } from '../rules/load';
import { GoodsSheet } from './goods-sheet.component';

export function GoodsPicker({ goods }: { goods: Goods }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  function chipOf(code: PresetCode): ReactElement {
    const count = goods.load.counts[code] ?? 0;
    return (
      <Chip
        key={code}
        label={
          count > 0
            ? t(`quote.goods.counted.${code}`, { count })
            : t(`quote.goods.presets.${code}`)
        }
        selected={count > 0}
        onPress={() => goods.setCount(code, count > 0 ? 0 : 1)}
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
          icon={goods.note ? 'create' : 'create-outline'}
          label={t('quote.goods.describe')}
          onPress={() => setOpen(true)}
        />
        {presetCodes.map(chipOf)}
      </ScrollView>
      <GoodsSheet goods={goods} open={open} onClose={() => setOpen(false)} />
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
