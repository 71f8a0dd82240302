export * from './assistantAction';
export * from './assistantReply';
export * from './assistantRequest';
export * from './chat';
export * from './removeUnstatedValues';
export * from './resolveAction';
export * from './selectDraftRate';
