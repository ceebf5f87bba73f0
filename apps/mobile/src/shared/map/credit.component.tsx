import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceQuery } from '../../core/query/service.query';
import { createStyles } from '../theme';
import { Icon, Row, Sheet, Text, Touchable } from '../ui';

interface CreditProps {
  bottom: number;
  side: 'left' | 'right';
}

/** Names the first source of addresses and routes in a corner, and all of them on a tap. */
export function Credit({ bottom, side }: CreditProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const service = useQuery(serviceQuery()).data;
  const attribution = service?.demo?.sampleAddresses.length
    ? t('common.sampleMap')
    : service?.attribution;
  if (!attribution) return null;

  const [first, ...others] = attribution.split(/, | · /);
  const corner = [styles.corner, styles[side], { bottom }];
  const line = (
    <Row gap={1} style={styles.line}>
      <Text numberOfLines={1} color="mapLabel" style={styles.text}>
        {first}
      </Text>
      {others.length > 0 && (
        <Icon name="information-circle" size={12} color="mapLabel" />
      )}
    </Row>
  );
  if (others.length === 0)
    return <Row style={[corner, styles.still]}>{line}</Row>;

  const title = t('common.mapSources');
  return (
    <>
      <Touchable
        label={title}
        onPress={() => setOpen(true)}
        style={[corner, styles.target]}
      >
        {line}
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        {attribution.split(' · ').map(credit => (
          <Text key={credit} variant="detail">
            {credit}
          </Text>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  corner: { position: 'absolute', maxWidth: '70%' },
  left: { left: space(2) },
  right: { right: space(2) },
  still: { pointerEvents: 'none' },
  target: { justifyContent: 'flex-end', pointerEvents: 'auto' },
  line: {
    marginBottom: space(1),
    paddingHorizontal: space(1.5),
    borderRadius: radius.round,
    backgroundColor: colors.mapLand,
  },
  text: { fontSize: 10, lineHeight: 14 },
}));
