import {
  newRatingSchema,
  type NewRating,
  type Order,
} from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '../../../../core/realtime/socket';
import { showToast } from '../../../../shared/ui';
import { useEndingSeen, useRating } from '../../../orders';

interface TripCompleteViewModel {
  control: Control<NewRating>;
  hasStars: boolean;
  hasNewComment: boolean;
  isSaving: boolean;
  isSaved: boolean;
  submit: () => void;
  leave: () => void;
}

export function useTripCompleteViewModel(order: Order): TripCompleteViewModel {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const isLive = useIsLive();
  useEndingSeen(order.id, true);
  const { rating, rate } = useRating(order);
  const { control, handleSubmit, formState } = useForm<NewRating>({
    resolver: zodResolver(newRatingSchema),
    defaultValues: { stars: 0, tags: [], comment: '', ...rating },
  });
  const { dirtyFields, isSubmitting, isSubmitSuccessful } = formState;

  return {
    control,
    hasStars: useWatch({ control, name: 'stars' }) > 0,
    hasNewComment: !!dirtyFields.comment,
    isSaving: isSubmitting || isSubmitSuccessful,
    isSaved: isSubmitSuccessful,
    submit: handleSubmit(async values => {
      await rate(values);
      // The thanks come once the server has it.
      if (!isLive) showToast(t('rating.queued'), 'info');
    }),
    leave: goBack,
  };
}
