import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { Sheet } from './sheet.component';

/** Asks before the screen is left with typed text unsaved. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <Sheet open={!!leaving} onClose={stay} title={t('common.discard.title')}>
      <Button
        variant="danger"
        label={t('common.discard.confirm')}
        onPress={() => leaving && navigation.dispatch(leaving)}
      />
      <Button
        variant="secondary"
        label={t('common.discard.keep')}
        onPress={stay}
      />
    </Sheet>
  );
}
