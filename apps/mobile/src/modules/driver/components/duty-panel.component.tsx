import type { DriverState } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import { Icon, ListRow, Stack, Switch, Text } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDriverAction } from '../hooks/use-driver-state.hook';
import { setOnline } from '../repositories/driver.repository';
import { positionSlice } from '../store/position.slice';

export function DutyPanel({ driver }: { driver: DriverState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isDemo = !!useQuery(serviceQuery()).data?.demo;
  const going = useDriverAction(setOnline);
  const { online, classCode, vehicle, ratingAvg } = driver;
  return (
    <Stack>
      <Text role="heading" variant="heading">
        {t('driver.title')}
      </Text>
      <Text variant="detail" color="textSecondary">
        {t(`common.classes.${classCode}`)} · {vehicle.plate}
        {ratingAvg !== null && ` · ★\u00a0${format.rating(ratingAvg)}`}
      </Text>
      <ListRow
        icon="power"
        iconColor={online ? 'successText' : undefined}
        title={t('driver.online')}
        subtitle={t(online ? 'driver.waiting' : 'driver.resting')}
        actions={
          <Switch
            label={t('driver.online')}
            value={online}
            disabled={going.isPending}
            onChange={going.mutate}
          />
        }
      />
      {isDemo && <SimulationRow />}
      <ListRow
        icon="wallet-outline"
        title={t('driver.earnings.title')}
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
        onPress={() => navigation.navigate('Earnings')}
      />
    </Stack>
  );
}

function SimulationRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { actions, selectors } = positionSlice;
  const simulates = useAppSelector(selectors.prefersSimulation);
  const title = t('driver.location.simulated');
  return (
    <ListRow
      icon="flask-outline"
      title={title}
      subtitle={t('driver.location.simulatedHint')}
      actions={
        <Switch
          label={title}
          value={simulates}
          onChange={on => dispatch(actions.simulationSwitched(on))}
        />
      }
    />
  );
}
