import type { Order } from '@cargo-ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../shared/ui';
import { useSupport } from '../hooks/use-contact.hook';
import { openProblemOf } from '../rules/order-stage';

export function SupportButton(): ReactNode {
  const { t } = useTranslation();
  const support = useSupport();
  return (
    support && (
      <Button
        fill
        variant="link"
        label={t('orders.support')}
        onPress={support.onPress}
      />
    )
  );
}

/** A problem that takes a person to sort out. */
export function SupportNotice({ text }: { text: string }): ReactElement {
  return <Notice tone="warning" text={text} action={useSupport()} />;
}

export function ReportedProblem({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const problem = openProblemOf(order);
  return problem && <SupportNotice text={t(`orders.problem.${problem}`)} />;
}
