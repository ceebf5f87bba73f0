import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  chooseDevelopmentServer,
  serverUrl,
} from '../../../core/api/server-url';
import { Button, FormField, IconButton, Sheet } from '../../../shared/ui';

// Not `z.url()`: it relies on `URL` to throw, which React Native's does not.
const schema = z.object({
  url: z
    .string()
    .trim()
    .regex(/^https?:\/\/\S+$/),
});

/** Points a development build at another server. */
export function ServerPicker(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { url: serverUrl() },
  });

  const save = handleSubmit(async ({ url }) => {
    await chooseDevelopmentServer(url);
    queryClient.clear();
    setOpen(false);
  });

  return (
    <>
      <IconButton
        icon="server-outline"
        color="textSecondary"
        label={t('signIn.server.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('signIn.server.title')}
      >
        <FormField
          control={control}
          name="url"
          label={t('signIn.server.address')}
          invalidText={t('signIn.server.invalid')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={save}
        />
        <Button label={t('common.save')} onPress={save} />
      </Sheet>
    </>
  );
}
