export * from './drag-detector';
export * from './drag-rule';
export * from './drag-warning';
export * from './scope';
export * from './wind-shifts';
