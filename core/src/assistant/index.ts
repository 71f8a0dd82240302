export * from './assistantAction';
