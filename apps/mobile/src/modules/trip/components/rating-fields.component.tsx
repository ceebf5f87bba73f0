import { maxLength, ratingTags, type NewRating } from '@cargo-ride/contract';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Chip, FormField, Row } from '../../../shared/ui';
import { StarPicker } from '../../orders';

export function RatingFields({
  control,
}: {
  control: Control<NewRating>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Controller
        control={control}
        name="stars"
        render={({ field }) => (
          <StarPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field: { value: chosen = [], onChange } }) => (
          <Row wrap gap={0} style={styles.tags}>
            {ratingTags.map(tag => (
              <Chip
                key={tag}
                label={t(`rating.tags.${tag}`)}
                selected={chosen.includes(tag)}
                onPress={() => onChange(xor(chosen, [tag]))}
              />
            ))}
          </Row>
        )}
      />
      <FormField
        multiline
        control={control}
        name="comment"
        label={t('rating.comment')}
        placeholder={t('common.optional')}
        maxLength={maxLength.comment}
        invalidText={t('rating.commentInvalid')}
      />
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  tags: { justifyContent: 'center', columnGap: space(2) },
}));
