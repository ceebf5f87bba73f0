import type { User } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { profileQuery } from '../../../../core/query/profile.query';
import { signOut } from '../../../../core/session/sign-out';
import { useHasJob } from '../../../driver';
import { useHasWaitingRatings } from '../../../orders';
import type { Confirmation } from '../../components/confirm-sheet.component';
import { deleteProfile } from '../../repositories/account.repository';

interface ConfirmedAction {
  ask: () => void;
  confirmation: Confirmation;
}

interface SettingsViewModel {
  profile?: User;
  editProfile: () => void;
  openSavedPlaces: () => void;
  hasJob: boolean;
  hasWaitingRatings: boolean;
  signOut: ConfirmedAction;
  deletion: ConfirmedAction;
}

function useConfirmedAction(mutationFn: () => Promise<void>): ConfirmedAction {
  const [open, setOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({ mutationFn });
  return {
    ask() {
      reset();
      setOpen(true);
    },
    confirmation: {
      open,
      onClose: () => setOpen(false),
      onConfirm: mutate,
      isBusy: isPending,
      error,
    },
  };
}

export function useSettingsViewModel(): SettingsViewModel {
  const navigation = useNavigation();
  return {
    profile: useQuery(profileQuery).data,
    editProfile: () => navigation.navigate('EditProfile'),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
    hasJob: useHasJob(),
    hasWaitingRatings: useHasWaitingRatings(),
    signOut: useConfirmedAction(signOut),
    deletion: useConfirmedAction(deleteProfile),
  };
}
