export { useNearbyDrivers } from './hooks/use-nearby-drivers.hook';
