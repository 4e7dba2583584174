export * from './moon';
export * from './sun';
