import { timing, type Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDialer, openSms } from '../../../core/device/links';
import { useFormat } from '../../../shared/format';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { Button, Row, showToast, Stack, Text } from '../../../shared/ui';

/** Call and SMS, through the driver's relay number. */
export function ContactButtons({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const relayIsOpen = useIsWithin(timing.relayAfterEndS, order.endedAt);
  const phone = relayIsOpen ? order.driver?.relayPhone : undefined;

  const contactBy = (open: typeof openSms) => async () => {
    if (phone && !(await open(phone))) {
      showToast(
        t('orders.noAppForPhone', { phone: format.phone(phone) }),
        'warning',
      );
    }
  };

  return (
    <Stack gap={2}>
      <Row wrap>
        <Button
          fill
          variant="secondary"
          icon="call-outline"
          label={t('orders.call')}
          disabled={!phone}
          onPress={contactBy(openDialer)}
        />
        <Button
          fill
          variant="secondary"
          icon="chatbubble-outline"
          label={t('orders.sms')}
          disabled={!phone}
          onPress={contactBy(openSms)}
        />
      </Row>
      {!relayIsOpen && (
        <Text variant="caption" color="textSecondary">
          {t('orders.relayClosed')}
        </Text>
      )}
    </Stack>
  );
}
