import type { StopRole } from '@cargo-ride/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field, IconButton, StopMark } from '../../../shared/ui';
import { textOf, type DraftStop } from '../rules/draft';

interface StopFieldProps {
  role: StopRole;
  stop: DraftStop;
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
  turn,
  onFocus,
  onChangeText,
  onSubmit,
  onOpenDetails,
}: StopFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const text = textOf(stop);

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
      placeholder={t(`address.search.placeholder.${role}`)}
      value={text}
      onFocus={onFocus}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      enterKeyHint="search"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus={stop.source === 'device' && !!text}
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
            icon={stop.place ? 'create-outline' : 'map-outline'}
            color={stop.note || stop.contactPhone ? 'link' : 'textSecondary'}
            label={t(`address.details.open.${role}`)}
            onPress={onOpenDetails}
          />
        </>
      }
    />
  );
}
