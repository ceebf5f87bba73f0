import { maxLength, stopRoleSchema } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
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
import type { MessageReading } from '../hooks/use-message-reading.hook';
import { joinParts, writeWithTown } from '../rules/address-text';
import { fromMessage } from '../rules/choice';
import { StopSummary } from './stop-summary.component';

export function MessageSheet({
  reading,
}: {
  reading: MessageReading;
}): ReactElement {
  const { t } = useTranslation();
  const { cast, notice, error, isCurrent } = reading;
  const stops = stopRoleSchema.options.flatMap(role =>
    cast[role] ? { role, stop: fromMessage(cast[role]) } : [],
  );
  return (
    <Sheet {...reading.sheet} title={t('address.message.title')}>
      <Field
        multiline
        numberOfLines={4}
        labelHidden
        label={t('address.message.field')}
        placeholder={t('address.message.placeholder')}
        value={reading.text}
        onChangeText={reading.read}
        error={
          reading.isTooLong
            ? t('address.message.tooLong', { limit: maxLength.message })
            : undefined
        }
      />
      {error && (
        <Notice
          tone="danger"
          text={errorText(error)}
          action={{ label: t('common.retry'), onPress: reading.retry }}
        />
      )}
      {notice && <Notice tone="warning" text={t('address.shortLink')} />}
      {isCurrent && !notice && stops.length === 0 && (
        <Notice
          tone="neutral"
          text={t(
            cast.others.length > 0
              ? 'address.message.noStop'
              : 'address.message.nothingFound',
          )}
        />
      )}
      {stops.map(({ role, stop }) => (
        <StopSummary key={role} role={role} stop={stop} />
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
                t(`address.message.useAs.${reading.roleFor(other)}`),
              ])}
              disabled={!isCurrent}
              onPress={() => reading.take(other)}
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
            onPress={reading.swap}
          />
          <Button
            label={t(
              stops.length > 1
                ? 'address.message.useBoth'
                : 'address.message.useOne',
            )}
            disabled={!isCurrent}
            onPress={reading.confirm}
          />
        </>
      )}
    </Sheet>
  );
}
