import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Screen,
} from '../../../../shared/ui';
import { DebtStaysNotice } from '../../../payments';
import { ConfirmedRow } from '../../components/confirmed-row.component';
import { LanguageChoice } from '../../components/language-choice.component';
import { NotificationSwitch } from '../../components/notification-switch.component';
import { OperatorLinks } from '../../components/operator-links.component';
import { ProfileCard } from '../../components/profile-card.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const model = useSettingsViewModel();
  return (
    <Screen title={t('settings.title')}>
      {model.profile && (
        <ProfileCard profile={model.profile} onPress={model.editProfile} />
      )}
      <ListCard>
        <NotificationSwitch />
        <Divider />
        <ListRow
          icon="star-outline"
          title={t('settings.savedPlaces')}
          trailing={<Icon name="chevron-forward" color="textSecondary" />}
          onPress={model.openSavedPlaces}
        />
        <OperatorLinks />
      </ListCard>
      <Card>
        <LanguageChoice />
      </Card>
      <ListCard>
        <ConfirmedRow
          topic="signOut"
          action={model.signOut}
          icon="log-out-outline"
        >
          {model.hasJob && (
            <Notice tone="warning" text={t('settings.signOut.jobInHand')} />
          )}
          {model.hasWaitingRatings && (
            <Notice tone="warning" text={t('settings.signOut.ratingWaiting')} />
          )}
        </ConfirmedRow>
        <Divider />
        <ConfirmedRow
          topic="deletion"
          action={model.deleteProfile}
          icon="trash-outline"
          iconColor="dangerText"
          titleColor="dangerText"
        >
          <DebtStaysNotice />
        </ConfirmedRow>
      </ListCard>
    </Screen>
  );
}
