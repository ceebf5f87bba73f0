import type { ReactElement } from 'react';
import { createStyles, tones, useTheme, type Tone } from '../theme';
import { Button } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Row, Stack } from './layout.component';
import { Text } from './text.component';
import type { ControlProps } from './touchable.component';

const iconOfTone: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** The step that mends it. */
  action?: ControlProps;
}

export function Notice({
  text,
  tone = 'info',
  icon = iconOfTone[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, ink } = tones[tone];
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={19} color={ink} />
      <Stack fill>
        <Text variant="detail">{text}</Text>
        {action && (
          <Row style={styles.action}>
            <Button {...action} variant="link" />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  notice: {
    alignItems: 'flex-start',
    padding: space(3),
    borderRadius: radius.field,
  },
  action: { marginTop: -space(1), marginBottom: -space(3) },
}));
