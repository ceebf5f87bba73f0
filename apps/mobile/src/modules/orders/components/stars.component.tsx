import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, Row, Touchable } from '../../../shared/ui';

const scale = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return lit ? (
    <Icon name="star" size={size} color="warning" />
  ) : (
    <Icon name="star-outline" size={size} color="textSecondary" />
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rating.stars', { count: value })}
      gap={1}
    >
      {scale.map(count => (
        <Star key={count} lit={count <= value} size={22} />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={t('rating.yours')}
      gap={1}
      style={styles.centred}
    >
      {scale.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('rating.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.centred}
        >
          <Star lit={count <= value} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
}));
