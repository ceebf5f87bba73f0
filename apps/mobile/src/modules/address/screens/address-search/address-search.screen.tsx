import { stopRoleSchema } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { StackScreenProps } from '../../../../navigation/routes';
import {
  Button,
  Chip,
  Divider,
  IconButton,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../shared/ui';
import { MessageSheet } from '../../components/message-sheet.component';
import { PlaceList } from '../../components/place-list.component';
import { SearchStatus } from '../../components/search-status.component';
import { StopField } from '../../components/stop-field.component';
import { useStyles } from './address-search.style';
import { useAddressSearchViewModel } from './address-search.view-model';

export function AddressSearchScreen(
  props: StackScreenProps<'AddressSearch'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { search, inHand, ...model } = useAddressSearchViewModel(props);
  const isBlank = !search.text.trim();

  return (
    <Screen
      title={t('address.search.title')}
      background="card"
      scroll={false}
      onBack={props.navigation.goBack}
      footer={
        model.isComplete && (
          <Button
            label={t('address.search.seePrices')}
            onPress={model.submit}
          />
        )
      }
    >
      <Row gap={0} style={styles.fields}>
        <Stack fill gap={2}>
          {stopRoleSchema.options.map(role => (
            <StopField
              key={role}
              role={role}
              stop={model.draft[role]}
              isLocating={model.isLocating}
              turn={role === inHand ? props.route.params : undefined}
              onFocus={() => model.takeInHand(role)}
              onChangeText={model.type}
              onSubmit={model.submit}
              onOpenDetails={() => model.openDetails(role)}
            />
          ))}
        </Stack>
        <IconButton
          icon="swap-vertical"
          color="link"
          label={t('address.search.swap')}
          onPress={model.swap}
        />
      </Row>
      <Row wrap gap={0} style={styles.shortcuts}>
        <Chip
          icon="clipboard-outline"
          label={t('address.search.paste')}
          onPress={model.paste}
        />
        <Chip
          icon="pin-outline"
          label={t('address.search.onMap')}
          onPress={() => model.openDetails(inHand)}
        />
        <Chip
          icon="locate"
          label={t('common.myLocation')}
          disabled={model.isLocating}
          onPress={model.pickMyLocation}
        />
      </Row>
      <Divider />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        <PlaceList
          options={search.options}
          origin={model.origin}
          onPick={model.pick}
        />
        {model.awaitsNumber && (
          <Notice tone="neutral" text={t('address.search.addNumber')} />
        )}
        <SearchStatus search={search} />
        {isBlank && search.options.length > 0 && (
          <Button
            variant="link"
            label={t('address.saved.manage')}
            onPress={() => props.navigation.navigate('SavedPlaces')}
          />
        )}
        {search.options.length === 0 && model.samples.length > 0 && (
          <Stack gap={1}>
            <Text variant="detail" color="textSecondary">
              {t('address.search.sample')}
            </Text>
            <Row wrap gap={1}>
              {model.samples.map(text => (
                <Chip
                  key={text}
                  label={text}
                  onPress={() => model.type(text)}
                />
              ))}
            </Row>
          </Stack>
        )}
      </ScrollView>
      <MessageSheet {...model.message} />
    </Screen>
  );
}
