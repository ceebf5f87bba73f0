export * from './auth';
export * from './cities';
export * from './photos';
export * from './places';
export * from './plumbing';
export * from './quotes';
export * from './users';
