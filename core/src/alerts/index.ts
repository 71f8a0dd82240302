export * from './alertSetting';
export * from './alertState';
export * from './alertStatus';
export * from './alertTypes';
export * from './triggerValues';
export * from './watchedRate';
