export * from './createParsedField';
export * from './email';
export * from './nationalId';
export * from './parseNumber';
export * from './parseResult';
export * from './phone';
export * from './text';
