import type { DriverState } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import {
  Heading,
  Hint,
  Icon,
  ListRow,
  Stack,
  SwitchRow,
} from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDriverAction } from '../hooks/use-driver-state.hook';
import { setOnline } from '../repositories/driver.repository';
import { positionSlice } from '../store/position.slice';

const { actions, selectors } = positionSlice;

export function DutyPanel({ driver }: { driver: DriverState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const simulates = useAppSelector(selectors.prefersSimulation);
  const isDemo = !!useQuery(serviceQuery()).data?.demo;
  const going = useDriverAction(setOnline);
  const { online, classCode, vehicle, ratingAvg } = driver;
  return (
    <Stack>
      <Heading>{t('driver.title')}</Heading>
      <Hint>
        {t(`common.classes.${classCode}`)} · {vehicle.plate}
        {ratingAvg !== null && ` · ★\u00a0${format.rating(ratingAvg)}`}
      </Hint>
      <SwitchRow
        icon="power"
        iconColor={online ? 'successText' : undefined}
        title={t('driver.online')}
        subtitle={t(online ? 'driver.waiting' : 'driver.resting')}
        value={online}
        disabled={going.isPending}
        onChange={going.mutate}
      />
      {isDemo && (
        <SwitchRow
          icon="flask-outline"
          title={t('driver.location.simulated')}
          subtitle={t('driver.location.simulatedHint')}
          value={simulates}
          onChange={on => dispatch(actions.simulationSwitched(on))}
        />
      )}
      <ListRow
        icon="wallet-outline"
        title={t('driver.earnings.title')}
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
        onPress={() => navigation.navigate('Earnings')}
      />
    </Stack>
  );
}
