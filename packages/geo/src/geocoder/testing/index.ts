export {
  type AddressForm,
  digitransitErrors,
  firstResult,
  hasFields,
  readCases,
} from './case-files';
export {
  type Address,
  isHouse,
  isOnStreet,
  pick,
  randomAddresses,
  randomIndex,
  withTypo,
} from './random-addresses';
