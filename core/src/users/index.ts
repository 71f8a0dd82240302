export * from './appVersion';
export * from './language';
export * from './user';
