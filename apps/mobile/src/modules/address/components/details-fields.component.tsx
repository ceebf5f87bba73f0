import { maxLength } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { FormField, Row, Stack } from '../../../shared/ui';
import type { DetailsForm } from '../hooks/use-details-form.hook';

interface DetailsFieldsProps {
  control: DetailsForm['control'];
  onChangeUnit?: (typed: string) => void;
}

/** A stop's flat, note and contact, two to a line where they fit. */
export function DetailsFields({
  control,
  onChangeUnit,
}: DetailsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const optional = { control, placeholder: t('common.optional') };
  return (
    <>
      <Row wrap style={styles.pair}>
        <Stack style={styles.short}>
          <FormField
            {...optional}
            name="unit"
            label={t('address.details.unit')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={maxLength.unit}
            onChangeText={onChangeUnit}
          />
        </Stack>
        <Stack style={styles.long}>
          <FormField
            control={control}
            name="note"
            label={t('address.details.note')}
            placeholder={t('address.details.notePlaceholder')}
            maxLength={maxLength.note}
          />
        </Stack>
      </Row>
      <Row wrap style={styles.pair}>
        <Stack style={styles.short}>
          <FormField
            {...optional}
            name="contactName"
            label={t('address.details.name')}
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={maxLength.name}
          />
        </Stack>
        <Stack style={styles.long}>
          <FormField
            {...optional}
            name="contactPhone"
            label={t('address.details.phone')}
            invalidText={t('address.details.phoneInvalid')}
            inputMode="tel"
            maxLength={maxLength.phone}
          />
        </Stack>
      </Row>
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  pair: { alignItems: 'flex-start' },
  short: { flexGrow: 1, flexBasis: space(30) },
  long: { flexGrow: 3, flexBasis: space(46) },
}));
