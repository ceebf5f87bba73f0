import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, type ColorRole } from '../theme';
import { Disc, Icon, type IconName } from './icon.component';
import { Row, Stack } from './layout.component';
import { Hint, Text } from './text.component';
import { Touchable } from './touchable.component';

export interface ListRowProps {
  title: string;
  /** Drawn in place of `title`, which screen readers still say. */
  richTitle?: ReactNode;
  titleColor?: ColorRole;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Text or a mark at the end of the row. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's. */
  actions?: ReactNode;
  /** Given, the row is a radio button. */
  checked?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  richTitle,
  titleColor,
  subtitle,
  icon,
  iconColor = 'textSecondary',
  trailing,
  actions,
  checked,
  onPress,
  disabled,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <Disc size={36}>
          <Icon name={icon} size={18} color={iconColor} />
        </Disc>
      )}
      <Stack fill>
        <Text color={titleColor}>{richTitle ?? title}</Text>
        {!!subtitle && <Hint>{subtitle}</Hint>}
      </Stack>
      {typeof trailing === 'string' ? <Hint>{trailing}</Hint> : trailing}
      {checked && <Icon name="checkmark-circle" size={22} color="link" />}
    </>
  );
  return (
    <Row gap={0} testID={testID}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const useStyles = createStyles(({ space }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(13),
    paddingVertical: space(2.5),
  },
}));
