export * from './arithmetic';
export * from './currency';
export * from './formatNumber';
