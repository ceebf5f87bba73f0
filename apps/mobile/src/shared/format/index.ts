export type { Format } from './format';
export { useFormat } from './use-format.hook';
