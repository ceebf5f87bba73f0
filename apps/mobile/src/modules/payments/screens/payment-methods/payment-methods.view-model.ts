import type { MethodType, PaymentMethod } from '@cargo-ride/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { serviceQuery } from '../../../../core/query/service.query';
import { useOrigin } from '../../../address';
import { usePaymentMethods } from '../../hooks/use-payment-methods.hook';
import { useStandInMethods } from '../../hooks/use-stand-in-methods.hook';

interface PaymentMethodsViewModel {
  methods: UseQueryResult<PaymentMethod[]>;
  /** The pickup's city, if it takes cash. */
  cashCity?: string;
  canAdd: boolean;
  adding?: MethodType;
  setAdding: (type?: MethodType) => void;
  opened?: PaymentMethod;
  setOpened: (method?: PaymentMethod) => void;
}

export function usePaymentMethodsViewModel(): PaymentMethodsViewModel {
  const methods = usePaymentMethods();
  const canAdd = useStandInMethods().length > 0;
  const [adding, setAdding] = useState<MethodType>();
  const [opened, setOpened] = useState<PaymentMethod>();
  const pickup = useOrigin('dropoff').assumed;
  const service = useQuery(serviceQuery(pickup)).data;
  const city = service?.cities.find(({ id }) => id === service.cityIdHere);
  const cashCity = city?.cashAllowed ? city.name : undefined;

  return { methods, cashCity, canAdd, adding, setAdding, opened, setOpened };
}
