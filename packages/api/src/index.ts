export * from './accounts';
export * from './endpoints';
export * from './errors';
export * from './push';
export * from './sessions';
export * from './weather';
