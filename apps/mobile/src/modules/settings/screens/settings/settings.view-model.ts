import type { User } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileQuery } from '../../../../core/query/profile.query';
import { showToast } from '../../../../shared/ui';
import type { Confirmation } from '../../components/confirm-sheet.component';
import { deleteProfile, signOut } from '../../repositories/account.repository';

interface ConfirmedAction {
  ask: () => void;
  confirmation: Confirmation;
}

interface SettingsViewModel {
  profile?: User;
  editProfile: () => void;
  openSavedPlaces: () => void;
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    profile: useQuery(profileQuery).data,
    editProfile: () => navigation.navigate('EditProfile'),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
    signOut: useConfirmedAction(signOut),
    deletion: useConfirmedAction(async () => {
      await deleteProfile();
      showToast(t('settings.deletion.done'));
    }),
  };
}
