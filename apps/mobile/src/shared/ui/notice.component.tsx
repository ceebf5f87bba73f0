import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../core/network';
import { errorText } from '../i18n';
import { createStyles, tones, useTheme, type Tone } from '../theme';
import { Button } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Row, Stack } from './layout.component';
import { Text } from './text.component';
import type { ControlProps } from './touchable.component';

export interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** The step that mends it. */
  action?: ControlProps;
}

export function Notice({
  text,
  tone = 'info',
  icon = tones[tone].icon,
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

/** Draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return !!error && <Notice tone="danger" text={errorText(error)} />;
}

/** Draws nothing while the phone is online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    !online && (
      <Notice tone="warning" icon="cloud-offline" text={t('common.offline')} />
    )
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
