export * from './createRequest';
export * from './paymentRequest';
