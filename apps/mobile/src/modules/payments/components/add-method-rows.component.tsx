import type { MethodType, PaymentType } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/ui';
import { useStandInMethods } from '../hooks/use-stand-in-methods.hook';

interface AddMethodRowsProps {
  allowedTypes?: readonly PaymentType[];
  onPick: (type: MethodType) => void;
}

export function AddMethodRows({
  allowedTypes,
  onPick,
}: AddMethodRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const types = new Set(useStandInMethods().map(({ type }) => type));
  return [...types]
    .filter(type => allowedTypes?.includes(type) ?? true)
    .map(type => (
      <ListRow
        key={type}
        icon="add"
        iconColor="link"
        title={t(`payments.add.${type}`)}
        titleColor="link"
        onPress={() => onPick(type)}
      />
    ));
}
