export * from './caracasTime';
export * from './formatDate';
