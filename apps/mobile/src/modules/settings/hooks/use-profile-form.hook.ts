import { profileChangeSchema } from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { reasonOf } from '../../../core/api/api-error';
import { serverUrlOf } from '../../../core/api/server-url';
import {
  pickPhoto,
  type Photo,
  type PhotoFailure,
} from '../../../core/device/photo-picker';
import { profileQuery } from '../../../core/query/profile.query';
import { changeProfile } from '../repositories/account.repository';

const schema = profileChangeSchema.pick({ name: true, company: true });
type ProfileValues = z.infer<typeof schema>;

export interface ProfileForm {
  control: Control<ProfileValues>;
  photoUri?: string | null;
  photoFailure?: PhotoFailure;
  choosePhoto: () => void;
  removePhoto: () => void;
  hasChanges: boolean;
  save: () => void;
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
}

export function useProfileForm(): ProfileForm {
  const profile = useQuery(profileQuery).data;
  const storedUri = profile?.photoUrl && serverUrlOf(profile.photoUrl);
  // Null removes the stored one.
  const [photo, setPhoto] = useState<Photo | null>();
  const [photoFailure, setPhotoFailure] = useState<PhotoFailure>();
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: profile?.name ?? '',
      company: profile?.company ?? '',
    },
  });

  const saving = useMutation({
    mutationFn: (values: ProfileValues) => changeProfile(values, photo),
    onError(error) {
      if (reasonOf(error) === 'invalid_photo') setPhoto(undefined);
    },
  });

  async function choosePhoto(): Promise<void> {
    const result = await pickPhoto();
    setPhotoFailure(undefined);
    if (result.status === 'picked') setPhoto(result.photo);
    else if (result.status !== 'cancelled') setPhotoFailure(result.status);
  }

  return {
    control,
    photoUri: photo === undefined ? storedUri : photo?.uri,
    photoFailure,
    choosePhoto,
    removePhoto: () => setPhoto(storedUri ? null : undefined),
    hasChanges: formState.isDirty || photo !== undefined,
    save: handleSubmit(values => saving.mutate(values)),
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    error: saving.error,
  };
}
