export * from './language';
export * from './user';
