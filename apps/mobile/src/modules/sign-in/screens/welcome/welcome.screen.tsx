import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../shared/ui';
import { LanguageChoice } from '../../../settings';
import { AttemptButton } from '../../components/attempt-button.component';
import { ServerPicker } from '../../components/server-picker.component';
import { TownPicture } from '../../components/town-picture.component';
import { useWelcomeViewModel } from './welcome.view-model';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, sending, isDemo, farewell, openPrivacyPolicy } =
    useWelcomeViewModel();
  return (
    <Screen
      background="card"
      footer={
        <AttemptButton
          attempt={sending}
          label={t('signIn.sendCode')}
          onPress={submit}
        />
      }
    >
      <TownPicture />
      {farewell && <Notice text={t(`signIn.farewell.${farewell}`)} />}
      <Stack gap={1}>
        <Row spread>
          <Text role="heading" variant="title">
            Cargo Transport Ride
          </Text>
          {__DEV__ && <ServerPicker />}
        </Row>
        <Text color="textSecondary">{t('signIn.pitch')}</Text>
      </Stack>
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        placeholder={t('signIn.phoneExample')}
        hint={t(isDemo ? 'signIn.demoPhoneHint' : 'signIn.phoneHint')}
        invalidText={t('signIn.phoneInvalid')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={maxLength.phone}
        onSubmitEditing={submit}
      />
      <LanguageChoice />
      {openPrivacyPolicy && (
        <Button
          variant="link"
          label={t('settings.privacy')}
          onPress={openPrivacyPolicy}
        />
      )}
    </Screen>
  );
}
