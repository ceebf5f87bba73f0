export { useFormat, type Format } from './format';
