import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { MapView } from '../../../../shared/map';
import {
  Button,
  FormField,
  IconButton,
  MapFrame,
  Row,
  Stack,
  Text,
} from '../../../../shared/ui';
import { PinNotice } from '../../components/pin-notice.component';
import { SavedPlaceSheet } from '../../components/saved-place-sheet.component';
import { localityOf, nameOf } from '../../rules/address-text';
import { useStyles } from './stop-details.style';
import { useStopDetailsViewModel } from './stop-details.view-model';

export function StopDetailsScreen({
  navigation,
  route,
}: StackScreenProps<'StopDetails'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = route.params;
  const { pin, control, ...model } = useStopDetailsViewModel(role);

  return (
    <MapFrame
      map={
        <MapView
          camera={model.camera}
          pin={{ point: pin.place, onMove: pin.move }}
        />
      }
      onBack={navigation.goBack}
      footer={
        <Button
          label={t(`address.details.confirm.${role}`)}
          disabled={!model.isReady}
          onPress={model.confirm}
        />
      }
    >
      <Row style={styles.heading}>
        <Stack fill aria-live="polite">
          <Text variant="detail" color="textSecondary">
            {t(`common.stops.${role}`)}
          </Text>
          <Text role="heading" variant="heading">
            {nameOf(pin.place)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {localityOf(pin.place)}
          </Text>
        </Stack>
        <IconButton
          icon={model.isSaved ? 'star' : 'star-outline'}
          color="link"
          label={t(model.isSaved ? 'address.saved.edit' : 'address.saved.add')}
          disabled={!model.isReady}
          onPress={model.startSaving}
        />
      </Row>
      <PinNotice pin={pin} doubt={model.doubt} onSeeOthers={model.search} />
      <Row wrap style={styles.pair}>
        <Stack style={styles.unit}>
          <FormField
            control={control}
            name="unit"
            label={t('address.details.unit')}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={maxLength.unit}
          />
        </Stack>
        <Stack style={styles.phone}>
          <FormField
            control={control}
            name="contactPhone"
            label={t('address.details.phone')}
            placeholder={t('common.optional')}
            invalidText={t('address.details.phoneInvalid')}
            inputMode="tel"
            maxLength={maxLength.phone}
          />
        </Stack>
      </Row>
      <FormField
        control={control}
        name="note"
        label={t('address.details.note')}
        placeholder={t('address.details.notePlaceholder')}
        maxLength={maxLength.note}
      />
      <SavedPlaceSheet {...model.saving} />
    </MapFrame>
  );
}
