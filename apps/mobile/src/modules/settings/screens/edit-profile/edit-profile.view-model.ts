import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useProfileForm,
  type ProfileForm,
} from '../../hooks/use-profile-form.hook';

interface EditProfileViewModel {
  form: ProfileForm;
  goBack: () => void;
}

export function useEditProfileViewModel(): EditProfileViewModel {
  const navigation = useNavigation();
  const form = useProfileForm();

  // In an effect, so that the screen's guard has been lifted by then.
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return { form, goBack: navigation.goBack };
}
