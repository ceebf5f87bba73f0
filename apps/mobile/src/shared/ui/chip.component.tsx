import type { ReactElement } from 'react';
import { createStyles } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';
import { Text } from './text.component';
import { Touchable, type ControlProps } from './touchable.component';

interface ChipProps extends ControlProps {
  icon?: IconName;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
}

export function Chip({ icon, selected, ...control }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...control}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
    >
      <Row gap={1.5} style={[styles.chip, selected && styles.selected]}>
        {selected ? (
          <Icon name="checkmark" size={16} color="onButton" />
        ) : (
          icon && <Icon name={icon} size={16} color="link" />
        )}
        <Text
          variant="detail"
          weight="medium"
          color={selected ? 'onButton' : 'text'}
        >
          {control.label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: space(9),
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
}));
