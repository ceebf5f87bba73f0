import { useTranslation } from 'react-i18next';
import { openDialer, openSms } from '../../../core/device/links';
import { useFormat } from '../../../shared/format';
import { showToast } from '../../../shared/ui';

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
