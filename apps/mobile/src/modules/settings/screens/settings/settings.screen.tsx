import type { User } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlOf } from '../../../../core/api/server-url';
import { openDialer, openLink } from '../../../../core/device/links';
import { useFormat } from '../../../../shared/format';
import {
  Avatar,
  Card,
  Divider,
  Hint,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
} from '../../../../shared/ui';
import { DebtStaysNotice } from '../../../payments';
import { ConfirmedRow } from '../../components/confirmed-row.component';
import { LanguageChoice } from '../../components/language-choice.component';
import { NotificationSwitch } from '../../components/notification-switch.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, operator, ...model } = useSettingsViewModel();
  return (
    <Screen title={t('settings.title')}>
      {profile && <ProfileCard profile={profile} onPress={model.editProfile} />}
      <ListCard>
        <NotificationSwitch />
        <Divider />
        <ListRow
          icon="star-outline"
          title={t('settings.savedPlaces')}
          trailing={<Icon name="chevron-forward" color="textSecondary" />}
          onPress={model.openSavedPlaces}
        />
        {operator && (
          <>
            <Divider />
            <ListRow
              icon="call-outline"
              title={t('settings.support')}
              subtitle={format.phone(operator.supportPhone)}
              onPress={() => openDialer(operator.supportPhone)}
            />
            <Divider />
            <ListRow
              icon="shield-checkmark-outline"
              title={t('settings.privacy')}
              subtitle={operator.name}
              onPress={() => openLink(operator.privacyUrl)}
            />
          </>
        )}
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

interface ProfileCardProps {
  profile: User;
  onPress: () => void;
}

function ProfileCard({ profile, onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, company, phone, photoUrl } = profile;
  return (
    <Touchable
      label={`${t('settings.profile.edit')}, ${name}`}
      onPress={onPress}
    >
      <Card>
        <Row gap={3}>
          <Avatar name={name} uri={photoUrl && serverUrlOf(photoUrl)} />
          <Stack fill>
            <Text variant="heading">{name}</Text>
            {!!company && <Hint>{company}</Hint>}
            <Hint>{format.phone(phone)}</Hint>
          </Stack>
          <Icon name="chevron-forward" color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
