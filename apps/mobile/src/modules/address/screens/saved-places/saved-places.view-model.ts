import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { showError, type PendingQuery } from '../../../../shared/ui';
import {
  addressBookQuery,
  clearRecentPlaces,
  removeRecentPlace,
} from '../../repositories/address-book.repository';
import { knownOptions, type PlaceOption } from '../../rules/place-options';
import { savedAt } from '../../rules/same-door';

interface SavedPlacesViewModel {
  query: PendingQuery;
  lists?: { saved: PlaceOption[]; recent: PlaceOption[] };
  edit: (option: PlaceOption) => void;
  removeRecent: (option: PlaceOption) => void;
  clearRecent: () => void;
}

export function useSavedPlacesViewModel(): SavedPlacesViewModel {
  const navigation = useNavigation();
  const query = useQuery(addressBookQuery);
  const book = query.data;

  return {
    query,
    lists: book && {
      saved: knownOptions({ ...book, recent: [] }),
      recent: knownOptions({ ...book, saved: [] }),
    },
    edit({ key, origin, stop }) {
      const twin =
        origin === 'recent' && book
          ? savedAt(book.saved, stop.place)
          : undefined;
      navigation.navigate('SavedPlace', { id: twin?.id ?? key });
    },
    removeRecent: ({ key }) => removeRecentPlace(key).catch(showError),
    clearRecent: () => clearRecentPlaces().catch(showError),
  };
}
