import { timing, type Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { Button, Row, Stack, Text } from '../../../shared/ui';
import { useContact } from '../hooks/use-contact.hook';

/** Call and SMS, through the driver's relay number. */
export function ContactButtons({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const relayIsOpen = useIsWithin(timing.relayAfterEndS, order.endedAt);
  const phone = relayIsOpen ? order.driver?.relayPhone : undefined;
  const contact = useContact(phone);

  return (
    <Stack gap={2}>
      <Row wrap>
        <Button
          fill
          variant="secondary"
          icon="call-outline"
          label={t('orders.call')}
          disabled={!phone}
          onPress={contact.call}
        />
        <Button
          fill
          variant="secondary"
          icon="chatbubble-outline"
          label={t('orders.sms')}
          disabled={!phone}
          onPress={contact.text}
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
