import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, Stack, Text, Touchable } from '../../../shared/ui';

interface WhereToProps {
  /** The drop-off of a booking left unfinished. */
  draftText: string;
  onPress: () => void;
}

export function WhereTo({ draftText, onPress }: WhereToProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('address.search.placeholder.dropoff');
  return (
    <Touchable label={label} onPress={onPress} style={styles.field}>
      <Icon name="search" size={22} />
      <Stack fill>
        <Text variant="heading">{label}</Text>
        {!!draftText && (
          <Text variant="detail" color="textSecondary">
            {draftText}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(14),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
