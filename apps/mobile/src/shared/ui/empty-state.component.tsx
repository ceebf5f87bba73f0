import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n';
import { createStyles } from '../theme';
import { Button } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Stack } from './layout.component';
import { Text } from './text.component';
import type { ControlProps } from './touchable.component';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: ControlProps;
}

export function EmptyState({
  icon,
  title,
  text,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={4} style={styles.state}>
      <Stack style={styles.disc}>
        <Icon name={icon} size={28} color="link" />
      </Stack>
      <Stack gap={1} style={styles.words}>
        <Text centred role="heading" variant="heading">
          {title}
        </Text>
        <Text centred variant="detail" color="textSecondary">
          {text}
        </Text>
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </Stack>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space(4),
  },
  disc: {
    width: space(16),
    height: space(16),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentHalo,
  },
  words: { alignSelf: 'stretch' },
}));
