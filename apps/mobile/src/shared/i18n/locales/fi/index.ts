export { common } from './common';
export { refusals } from './refusals';
