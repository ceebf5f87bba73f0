import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet.component';

interface DiscardGuardProps {
  when: boolean;
  /** Lifts the guard, and leaves the screen. */
  isSaved?: boolean;
}

/** Asks before the screen is left with changes unsaved. */
export function DiscardGuard({
  when,
  isSaved,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const discard = (): void => leaving && navigation.dispatch(leaving);
  usePreventRemove(when && !isSaved, ({ data }) => setLeaving(data.action));
  // In an effect, so that the guard has been lifted by then.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      open={!!leaving}
      onClose={() => setLeaving(undefined)}
      title={t('common.discard.title')}
      answers={[
        {
          label: t('common.discard.confirm'),
          onPress: discard,
          guarded: false,
        },
      ]}
      keepLabel={t('common.discard.keep')}
    />
  );
}
