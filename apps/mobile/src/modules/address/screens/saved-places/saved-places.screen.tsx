import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import {
  Button,
  EmptyState,
  QueryPlaceholder,
  Screen,
  Text,
} from '../../../../shared/ui';
import { PlaceList } from '../../components/place-list.component';
import { useSavedPlacesViewModel } from './saved-places.view-model';

export function SavedPlacesScreen({
  navigation,
}: StackScreenProps<'SavedPlaces'>): ReactElement {
  const { t } = useTranslation();
  const { query, lists, edit, removeRecent, clearRecent } =
    useSavedPlacesViewModel();

  return (
    <Screen
      title={t('address.saved.title')}
      background="card"
      onBack={navigation.goBack}
    >
      {lists ? (
        <PlaceList options={lists.saved} onPick={edit} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {lists?.saved.length === 0 && (
        <EmptyState
          icon="star-outline"
          title={t('address.saved.none.title')}
          text={t('address.saved.none.text')}
        />
      )}
      {!!lists?.recent.length && (
        <>
          <Text role="heading" variant="heading">
            {t('address.saved.recent')}
          </Text>
          <PlaceList
            options={lists.recent}
            onPick={edit}
            onRemove={removeRecent}
          />
          <Button
            variant="dangerLink"
            label={t('address.saved.clearRecent')}
            onPress={clearRecent}
          />
        </>
      )}
    </Screen>
  );
}
