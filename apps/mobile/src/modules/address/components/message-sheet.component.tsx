import { maxLength, type StopRole } from '@cargo-ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import {
  Button,
  Field,
  ListRow,
  Notice,
  Sheet,
  Stack,
  Text,
} from '../../../shared/ui';
import { useOrigin } from '../hooks/use-origin.hook';
import { messageQuery } from '../repositories/places.repository';
import { joinParts, writeWithTown } from '../rules/address-text';
import {
  castOf,
  roleFor,
  stopsOf,
  swapped,
  withOther,
  type Cast,
  type CastStop,
} from '../rules/message';
import { StopSummary } from './stop-summary.component';

/** The server reads few long messages a minute, so edits are sent once the typing pauses. */
const editPauseMs = 400;

export interface MessageSheetProps {
  /** Opens the sheet. */
  pasted?: string;
  inHand: StopRole;
  onConfirm: (stops: CastStop[]) => void;
  onClose: () => void;
}

/** Nothing from a pasted message leaves the sheet until the customer confirms it. */
export function MessageSheet(props: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={props.pasted !== undefined}
      onClose={props.onClose}
      title={t('address.message.title')}
    >
      <Reading key={props.pasted} {...props} />
    </Sheet>
  );
}

function Reading({
  pasted = '',
  inHand,
  onConfirm,
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const [{ text, pauseMs }, setMessage] = useState({
    text: pasted,
    pauseMs: 0,
  });
  const [recast, setRecast] = useState<Cast>();
  const isTooLong = text.length > maxLength.message;
  const isReadable = !!text.trim() && !isTooLong;
  const { data, error, isSuccess, isPlaceholderData, refetch } = useQuery({
    ...messageQuery(text, useOrigin(inHand).assumed, pauseMs),
    enabled: isReadable,
    placeholderData: isReadable ? keepPreviousData : undefined,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const isCurrent = isSuccess && !isPlaceholderData;
  const cast = recast ?? castOf(data ?? { stops: [], others: [] }, inHand);
  const stops = stopsOf(cast);

  function edit(next: string): void {
    setMessage({ text: next, pauseMs: text ? editPauseMs : 0 });
    setRecast(undefined);
  }

  return (
    <>
      <Field
        multiline
        numberOfLines={4}
        labelHidden
        label={t('address.message.field')}
        placeholder={t('address.message.placeholder')}
        value={text}
        onChangeText={edit}
        error={
          isTooLong
            ? t('address.message.tooLong', { limit: maxLength.message })
            : undefined
        }
      />
      {error && (
        <Notice
          tone="danger"
          text={errorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {data?.notice && <Notice tone="warning" text={t('address.shortLink')} />}
      {isCurrent && !data.notice && stops.length === 0 && (
        <Notice
          tone="neutral"
          text={t(
            cast.others.length > 0
              ? 'address.message.noStop'
              : 'address.message.nothingFound',
          )}
        />
      )}
      {stops.map(stop => (
        <StopSummary key={stop.role} role={stop.role} stop={stop} />
      ))}
      {cast.others.length > 0 && (
        <Stack>
          <Text role="heading" variant="detail" weight="medium">
            {t('address.message.others')}
          </Text>
          {cast.others.map((other, index) => (
            <ListRow
              key={index}
              icon="swap-horizontal"
              iconColor="link"
              title={writeWithTown(other.place)}
              subtitle={joinParts([
                t(`address.message.why.${other.why}`),
                t(`address.message.useAs.${roleFor(other, cast, inHand)}`),
              ])}
              disabled={!isCurrent}
              onPress={() => setRecast(withOther(cast, other, inHand))}
            />
          ))}
        </Stack>
      )}
      {stops.length > 0 && (
        <>
          <Button
            variant="link"
            icon="swap-vertical"
            label={t('address.search.swap')}
            disabled={!isCurrent}
            onPress={() => setRecast(swapped(cast))}
          />
          <Button
            label={t(
              stops.length > 1
                ? 'address.message.useBoth'
                : 'address.message.useOne',
            )}
            disabled={!isCurrent}
            onPress={() => onConfirm(stops)}
          />
        </>
      )}
    </>
  );
}
