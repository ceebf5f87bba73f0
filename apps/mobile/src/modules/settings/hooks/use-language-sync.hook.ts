import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../../core/network';
import { profileQuery } from '../../../core/query/profile.query';
import { changeProfile } from '../repositories/account.repository';
import { preferencesSlice } from '../store/preferences.slice';

/** The phone switches language at once. The profile follows when it can. */
export function useLanguageSync(): void {
  const isOnline = useIsOnline();
  const language = useSelector(preferencesSlice.selectors.chosenLanguage);
  const languageOnServer = useQuery(profileQuery).data?.language;
  const { mutate } = useMutation({ mutationFn: changeProfile });

  useEffect(() => {
    if (isOnline && language && language !== languageOnServer) {
      mutate({ language });
    }
  }, [isOnline, language, languageOnServer, mutate]);
}
