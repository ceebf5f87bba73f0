import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Button, Sheet, Text, type SheetControl } from '../../../shared/ui';

interface MisfitSheetProps extends SheetControl {
  onChangeLoad: () => void;
  onRequest: () => void;
}

export function MisfitSheet({
  onChangeLoad,
  onRequest,
  ...sheet
}: MisfitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('quote.tooLarge.title')}>
      <Text>{t('quote.tooLarge.text')}</Text>
      <Button label={t('quote.tooLarge.change')} onPress={onChangeLoad} />
      <Button
        variant="secondary"
        label={t('quote.tooLarge.request')}
        onPress={onRequest}
      />
    </Sheet>
  );
}

export function EarlierOrderSheet({
  order,
  ...sheet
}: SheetControl & { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function openOrder(): void {
    sheet.onClose();
    navigation.navigate('Trip', { orderId: order.id });
  }

  return (
    <Sheet {...sheet} title={t('quote.earlier.title')}>
      <Text weight="semibold">
        {[
          t(`common.classes.${order.classCode}`),
          order.dropoff.address,
          format.money(order.quoteAmount, order.currency),
        ].join(' · ')}
      </Text>
      <Text>{t('quote.earlier.text')}</Text>
      <Button label={t('quote.earlier.open')} onPress={openOrder} />
      <Button
        variant="secondary"
        label={t('quote.earlier.keep')}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
