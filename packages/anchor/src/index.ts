export * from './drag-detector';
export * from './drag-rule';
export * from './scope';
