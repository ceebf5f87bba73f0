import type { StopRole } from '@cargo-ride/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormat } from '../../../shared/format';
import { Field, IconButton, StopMark } from '../../../shared/ui';
import { detailsOf } from '../rules/address-text';
import { textOf, type DraftStop } from '../rules/draft';

interface StopFieldProps {
  role: StopRole;
  stop: DraftStop;
  isLocating: boolean;
  /** Given to the field in hand. Each new value puts the cursor back in it. */
  turn?: object;
  onFocus: () => void;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onOpenDetails: () => void;
}

export function StopField({
  role,
  stop,
  isLocating,
  turn,
  onFocus,
  onChangeText,
  onSubmit,
  onOpenDetails,
}: StopFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const text = textOf(stop);
  const format = useFormat();
  const { chosen, followsDevice } = stop;
  const details = chosen && detailsOf(chosen, format);

  useFocusEffect(
    useCallback(() => {
      if (turn) input.current?.focus();
    }, [turn]),
  );

  function clear(): void {
    onChangeText('');
    input.current?.focus();
  }

  return (
    <Field
      ref={input}
      label={t(`common.stops.${role}`)}
      labelHidden
      placeholder={t(
        followsDevice && isLocating
          ? 'address.location.pending'
          : `address.search.placeholder.${role}`,
      )}
      value={text}
      hint={details}
      onFocus={onFocus}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      // Not `submitBehavior`, which react-native-web ignores.
      blurOnSubmit={false}
      enterKeyHint="search"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus={followsDevice && !!text}
      leading={<StopMark role={role} />}
      trailing={
        <>
          {turn && !!text && (
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('address.search.clear')}
              onPress={clear}
            />
          )}
          <IconButton
            icon={chosen ? 'create-outline' : 'map-outline'}
            color={details ? 'link' : 'textSecondary'}
            label={t(`address.details.open.${role}`)}
            onPress={onOpenDetails}
          />
        </>
      }
    />
  );
}
