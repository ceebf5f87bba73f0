import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Notice } from '../../../shared/ui';
import { hasSameTerms, priceOf, type Purchase } from '../rules/purchase';

/** Draws nothing unless a renewal changed what the customer was looking at. */
export function PriceChange({ previous, quote, option }: Purchase): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!previous || hasSameTerms(previous, quote, option.classId)) return null;

  const before = format.money(
    priceOf(previous, option.classId) ?? option.amount,
    previous.currency,
  );
  const now = format.money(option.amount, quote.currency);
  return (
    <Notice
      tone="warning"
      text={
        before === now
          ? t('quote.termsChanged')
          : t('quote.priceChanged', { before, now })
      }
    />
  );
}
