export { useHasJob } from './hooks/use-driver-state.hook';
