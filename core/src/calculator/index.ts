export * from './conversion';
export * from './quickAmounts';
