import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Icon,
  ListRow,
  Notice,
  Screen,
} from '../../../../shared/ui';
import { DebtStaysNotice } from '../../../payments';
import { ConfirmSheet } from '../../components/confirm-sheet.component';
import { LanguageChoice } from '../../components/language-choice.component';
import { NotificationSwitch } from '../../components/notification-switch.component';
import { OperatorLinks } from '../../components/operator-links.component';
import { ProfileCard } from '../../components/profile-card.component';
import { useStyles } from './settings.style';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    profile,
    editProfile,
    openSavedPlaces,
    hasJob,
    hasWaitingRatings,
    signOut,
    deletion,
  } = useSettingsViewModel();
  return (
    <Screen title={t('settings.title')}>
      {profile && <ProfileCard profile={profile} onPress={editProfile} />}
      <Card gap={0} style={styles.rows}>
        <NotificationSwitch />
        <Divider />
        <ListRow
          icon="star-outline"
          title={t('settings.savedPlaces')}
          trailing={<Icon name="chevron-forward" color="textSecondary" />}
          onPress={openSavedPlaces}
        />
        <OperatorLinks />
      </Card>
      <Card>
        <LanguageChoice />
      </Card>
      <Card gap={0} style={styles.rows}>
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut.action')}
          onPress={signOut.ask}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          iconColor="dangerText"
          title={t('settings.deletion.action')}
          titleColor="dangerText"
          onPress={deletion.ask}
        />
      </Card>
      <ConfirmSheet topic="signOut" {...signOut.confirmation}>
        {hasJob && (
          <Notice tone="warning" text={t('settings.signOut.jobInHand')} />
        )}
        {hasWaitingRatings && (
          <Notice tone="warning" text={t('settings.signOut.ratingWaiting')} />
        )}
      </ConfirmSheet>
      <ConfirmSheet topic="deletion" {...deletion.confirmation}>
        <DebtStaysNotice />
      </ConfirmSheet>
    </Screen>
  );
}
