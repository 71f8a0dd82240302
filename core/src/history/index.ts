export * from './closes';
export * from './historyRange';
export * from './rateSeries';
export * from './ratesOverview';
