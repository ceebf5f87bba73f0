import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { openDialer, openSms } from '../../../core/device/links';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import { showToast, type ControlProps } from '../../../shared/ui';

type Contact = Record<'call' | 'text', () => Promise<void>>;

/** Opens the dialer or the SMS composer. A device with neither is shown the number. */
export function useContact(phone?: string | null): Contact {
  const { t } = useTranslation();
  const format = useFormat();

  const by = (open: typeof openSms) => async (): Promise<void> => {
    if (!phone || (await open(phone))) return;
    showToast(
      t('orders.noAppForPhone', { phone: format.phone(phone) }),
      'warning',
    );
  };
  return { call: by(openDialer), text: by(openSms) };
}

/** Calls the operator, once they have set a number. */
export function useSupport(): ControlProps | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const phone = useQuery(serviceQuery()).data?.operator?.supportPhone;
  const { call } = useContact(phone);
  return phone
    ? {
        label: t('orders.callSupport', {
          phone: format.phone(phone).replaceAll(' ', '\u00a0'),
        }),
        onPress: call,
      }
    : undefined;
}
