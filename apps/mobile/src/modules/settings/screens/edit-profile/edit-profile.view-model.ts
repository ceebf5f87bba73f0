import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Confirmation } from '../../components/confirm-sheet.component';
import {
  useProfileForm,
  type ProfileForm,
} from '../../hooks/use-profile-form.hook';

interface EditProfileViewModel {
  form: ProfileForm;
  goBack: () => void;
  discard: Confirmation;
}

export function useEditProfileViewModel(): EditProfileViewModel {
  const navigation = useNavigation();
  const form = useProfileForm();
  const [heldExit, setHeldExit] = useState<NavigationAction>();

  usePreventRemove(form.hasUnsavedChanges, ({ data }) =>
    setHeldExit(data.action),
  );

  // In an effect, so that the guard above has been lifted by then.
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return {
    form,
    goBack: navigation.goBack,
    discard: {
      open: heldExit !== undefined,
      onClose: () => setHeldExit(undefined),
      onConfirm: () => heldExit && navigation.dispatch(heldExit),
    },
  };
}
