export type * from './router';
