import type { Language } from '@cargo-ride/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsLive } from '../../../shared/hooks/use-is-live.hook';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeProfile } from '../repositories/account.repository';
import { preferencesSlice } from '../store/preferences.slice';

const { actions, selectors } = preferencesSlice;

/** The phone switches language at once. The profile follows when it can. */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const isLive = useIsLive();
  const unsent = useAppSelector(selectors.unsentLanguage);
  const { mutate } = useMutation({
    // In turn, so that the last choice is the one that stays.
    scope: { id: 'language' },
    mutationFn: (language: Language) => changeProfile({ language }),
    onSuccess: (_, language) => dispatch(actions.languageSent(language)),
  });

  useEffect(() => {
    if (isLive && unsent) mutate(unsent);
  }, [isLive, unsent, mutate]);
}
