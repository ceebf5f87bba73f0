import type { Service } from '@cargo-ride/contract';

export const aCity = {
  id: 'city-1',
  name: 'Lokkilahti',
  centre: { lat: 60, lng: 25 },
  cashAllowed: false,
};

export const aDemoService = (changes?: Partial<Service>): Service => ({
  cities: [aCity],
  cityIdHere: aCity.id,
  methodTypes: ['card', 'apple_pay'],
  attribution: '',
  demo: {
    signInCode: '123456',
    sampleAddresses: [],
  },
  ...changes,
});
