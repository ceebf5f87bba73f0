import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Field, IconButton, Row, Stack, Text } from '../../../shared/ui';
import { maxCount } from '../rules/load';

interface CountStepperProps {
  name: string;
  count: number;
  onChange: (count: number) => void;
}

export function CountStepper({
  name,
  count,
  onChange,
}: CountStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0}>
      <Stack fill>
        <Text weight={count > 0 ? 'semibold' : 'regular'}>{name}</Text>
      </Stack>
      <IconButton
        icon="remove-circle-outline"
        color="link"
        label={t('quote.goods.fewer', { name })}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Stack style={styles.count}>
        <Field
          labelHidden
          label={name}
          inputMode="numeric"
          placeholder="0"
          maxLength={String(maxCount).length}
          value={count > 0 ? String(count) : ''}
          onChangeText={text => onChange(Number(text.replace(/\D/g, '')))}
        />
      </Stack>
      <IconButton
        icon="add-circle-outline"
        color="link"
        label={t('quote.goods.more', { name })}
        disabled={count === maxCount}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ space }) => ({
  count: { width: space(14) },
}));
