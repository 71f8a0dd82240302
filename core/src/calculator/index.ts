export * from './conversion';
export * from './quickAmounts';
export * from './calculatorInput';
