export * from './banks';
export * from './paymentProfile';
export * from './whatsAppUrl';
