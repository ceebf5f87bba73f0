import type { MethodType, PaymentMethod } from '@cargo-ride/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '../../../../core/query/query-client';
import { serviceQuery } from '../../../../core/query/service.query';
import { useOrigin } from '../../../address';
import { usePaymentMethods } from '../../hooks/use-payment-methods.hook';
import { debtsQuery } from '../../repositories/payment.repository';

interface PaymentMethodsViewModel {
  methods: UseQueryResult<PaymentMethod[]>;
  /** The pickup's city, if it takes cash. */
  cashCity?: string;
  methodTypes: MethodType[];
  opened?: PaymentMethod;
  setOpened: (method?: PaymentMethod) => void;
}

const refreshDebts = (): void =>
  void queryClient.invalidateQueries({ queryKey: debtsQuery.queryKey });

export function usePaymentMethodsViewModel(): PaymentMethodsViewModel {
  const methods = usePaymentMethods();
  const [opened, setOpened] = useState<PaymentMethod>();
  const pickup = useOrigin('dropoff').assumed;
  const service = useQuery(serviceQuery(pickup)).data;
  const city = service?.cities.find(({ id }) => id === service.cityIdHere);
  const cashCity = city?.cashAllowed ? city.name : undefined;
  const methodTypes = service?.methodTypes ?? [];
  useFocusEffect(refreshDebts);

  return { methods, cashCity, methodTypes, opened, setOpened };
}
