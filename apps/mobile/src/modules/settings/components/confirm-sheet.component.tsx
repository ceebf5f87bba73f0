import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import {
  Button,
  Notice,
  Sheet,
  Text,
  type SheetControl,
} from '../../../shared/ui';

export interface Confirmation extends SheetControl {
  onConfirm: () => void;
  isBusy: boolean;
  error: Error | null;
}

interface ConfirmSheetProps extends Confirmation {
  topic: 'signOut' | 'deletion';
  /** Warnings of what else it would cost. */
  children: ReactNode;
}

export function ConfirmSheet({
  topic,
  open,
  onClose,
  onConfirm,
  isBusy,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`settings.${topic}.question`)}
    >
      <Text color="textSecondary">{t(`settings.${topic}.consequence`)}</Text>
      {children}
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        guarded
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
