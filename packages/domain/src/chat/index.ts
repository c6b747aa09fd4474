export * from './plans';
export * from './polls';
export * from './search';
export * from './timeline';
