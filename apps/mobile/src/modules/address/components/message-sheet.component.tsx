import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import { Button, Field, Notice, Sheet } from '../../../shared/ui';
import type { MessageReading } from '../hooks/use-message-reading.hook';
import { StopSummary } from './stop-summary.component';

export function MessageSheet({
  reading,
}: {
  reading: MessageReading;
}): ReactElement {
  const { t } = useTranslation();
  const { stops, notice, error, isCurrent } = reading;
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
        <Notice tone="neutral" text={t('address.message.nothingFound')} />
      )}
      {stops.map(stop => (
        <StopSummary key={stop.role} role={stop.role} stop={stop} />
      ))}
      {stops.length > 0 && (
        <>
          <Button
            variant="link"
            icon="swap-vertical"
            label={t('address.search.swap')}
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
