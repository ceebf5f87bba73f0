import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, type ColorRole } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Row, Stack } from './layout.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface ListRowProps {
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
        <View style={styles.disc}>
          <Icon name={icon} size={18} color={iconColor} />
        </View>
      )}
      <Stack fill>
        <Text color={titleColor}>{richTitle ?? title}</Text>
        {!!subtitle && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {typeof trailing === 'string' ? (
        <Text variant="detail" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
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

const useStyles = createStyles(({ colors, radius, space }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(13),
    paddingVertical: space(2.5),
  },
  disc: {
    width: space(9),
    height: space(9),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
}));
