import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Button, Sheet, Text } from '../../../shared/ui';

interface EarlierOrderSheetProps {
  /** Opens the sheet: an order whose reply was lost, found when another was about to be sent. */
  order?: Order;
  onClose: () => void;
}

export function EarlierOrderSheet({
  order,
  onClose,
}: EarlierOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function openOrder(): void {
    onClose();
    if (order) navigation.navigate('Trip', { orderId: order.id });
  }

  return (
    <Sheet open={!!order} onClose={onClose} title={t('quote.earlier.title')}>
      <Text weight="semibold">
        {order &&
          [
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
        onPress={onClose}
      />
    </Sheet>
  );
}
