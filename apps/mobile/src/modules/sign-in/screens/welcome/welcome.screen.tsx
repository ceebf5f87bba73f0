import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import logo from '../../../../../assets/logo.png';
import { FormField, Row, Screen, Stack, Text } from '../../../../shared/ui';
import { AttemptButton } from '../../components/attempt-button.component';
import { ServerPicker } from '../../components/server-picker.component';
import { useStyles } from './welcome.style';
import { useWelcomeViewModel } from './welcome.view-model';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, submit, sending } = useWelcomeViewModel();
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
      <Row spread style={styles.brand}>
        <Image aria-hidden source={logo} style={styles.logo} />
        {__DEV__ && <ServerPicker />}
      </Row>
      <Stack gap={2} style={styles.pitch}>
        <Text role="heading" variant="title">
          Cargo Transport Ride
        </Text>
        <Text color="textSecondary">{t('signIn.pitch')}</Text>
      </Stack>
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        placeholder={t('signIn.phoneExample')}
        hint={t('signIn.phoneHint')}
        invalidText={t('signIn.phoneInvalid')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={maxLength.phone}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
