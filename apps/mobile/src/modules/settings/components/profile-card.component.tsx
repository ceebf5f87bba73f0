import type { User } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlOf } from '../../../core/api/server-url';
import { useFormat } from '../../../shared/format';
import {
  Avatar,
  Card,
  Hint,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../shared/ui';

interface ProfileCardProps {
  profile: User;
  onPress: () => void;
}

export function ProfileCard({
  profile,
  onPress,
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, company, phone, photoUrl } = profile;
  return (
    <Touchable
      label={`${t('settings.profile.edit')}, ${name}`}
      onPress={onPress}
    >
      <Card>
        <Row gap={3}>
          <Avatar name={name} uri={photoUrl && serverUrlOf(photoUrl)} />
          <Stack fill>
            <Text variant="heading">{name}</Text>
            {!!company && <Hint>{company}</Hint>}
            <Hint>{format.phone(phone)}</Hint>
          </Stack>
          <Icon name="chevron-forward" color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
