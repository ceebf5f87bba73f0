import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  ErrorNotice,
  ListRow,
  type ListRowProps,
} from '../../../shared/ui';

interface ConfirmedRowProps extends Omit<ListRowProps, 'title' | 'onPress'> {
  topic: 'signOut' | 'deletion';
  action: () => Promise<void>;
  /** Warnings of what else it would cost. */
  children: ReactNode;
}

/** A row that asks before it acts. */
export function ConfirmedRow({
  topic,
  action,
  children,
  ...row
}: ConfirmedRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: action,
  });
  const label = t(`settings.${topic}.action`);

  function ask(): void {
    reset();
    setOpen(true);
  }

  return (
    <>
      <ListRow {...row} title={label} onPress={ask} />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t(`settings.${topic}.question`)}
        text={t(`settings.${topic}.consequence`)}
        answers={[{ label, loading: isPending, onPress: mutate }]}
        keepLabel={t('common.cancel')}
      >
        {children}
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
