export * from './login';
export * from './loginCode';
export * from './loginSchemas';
