export * from './currentRates';
export * from './rateDocuments';
export * from './ratePairing';
export * from './rateTypes';
export * from './selectSnapshot';
