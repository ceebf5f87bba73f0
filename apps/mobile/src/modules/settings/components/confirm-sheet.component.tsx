import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import {
  Button,
  Notice,
  Sheet,
  Text,
  type SheetControl,
} from '../../../shared/ui';
import { DebtStaysNotice } from '../../payments';

export interface Confirmation extends SheetControl {
  onConfirm: () => void;
  isBusy: boolean;
  error: Error | null;
}

interface ConfirmSheetProps extends Confirmation {
  topic: 'signOut' | 'deletion';
}

export function ConfirmSheet({
  topic,
  open,
  onClose,
  onConfirm,
  isBusy,
  error,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`settings.${topic}.question`)}
    >
      <Text color="textSecondary">{t(`settings.${topic}.consequence`)}</Text>
      {topic === 'deletion' && <DebtStaysNotice />}
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        variant="danger"
        label={t(`settings.${topic}.action`)}
        loading={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
