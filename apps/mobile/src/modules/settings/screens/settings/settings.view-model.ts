import type { Operator, User } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { profileQuery } from '../../../../core/query/profile.query';
import { serviceQuery } from '../../../../core/query/service.query';
import { signOut } from '../../../../core/session/sign-out';
import { useHasJob } from '../../../driver';
import { useHasWaitingRatings } from '../../../orders';
import { deleteProfile } from '../../repositories/account.repository';

interface SettingsViewModel {
  profile?: User;
  operator?: Operator | null;
  editProfile: () => void;
  openSavedPlaces: () => void;
  hasJob: boolean;
  hasWaitingRatings: boolean;
  signOut: () => Promise<void>;
  deleteProfile: () => Promise<void>;
}

export function useSettingsViewModel(): SettingsViewModel {
  const navigation = useNavigation();
  return {
    profile: useQuery(profileQuery).data,
    operator: useQuery(serviceQuery()).data?.operator,
    editProfile: () => navigation.navigate('EditProfile'),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
    hasJob: useHasJob(),
    hasWaitingRatings: useHasWaitingRatings(),
    signOut,
    deleteProfile,
  };
}
