import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Text } from '../../../shared/ui';
import type { Purchase } from '../rules/purchase';

/** Every way in which the customer can come to pay more than the price. */
export function MoneyTerms({
  quote: { tariff, currency },
  option,
  payment,
}: Purchase): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, currency);
  const terms = [
    payment?.type === 'cash'
      ? t('quote.terms.cash')
      : t('quote.terms.hold', { hold: money(option.holdAmount) }),
    t('quote.terms.waiting', {
      free: format.exactDuration(tariff.waitFreeSec),
      rate: money(tariff.perMin),
    }),
    t('quote.terms.cancelling', {
      free: format.exactDuration(tariff.freeCancelSec),
      accepted: money(tariff.cancelFeeAccepted),
      arrived: money(tariff.cancelFeeArrived),
    }),
  ];
  return (
    <Text variant="caption" color="textSecondary">
      {terms.join(' ')}
    </Text>
  );
}
