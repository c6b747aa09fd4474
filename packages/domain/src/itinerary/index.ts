export * from './hops';
export * from './legRule';
export * from './nowNext';
export * from './schedule';
export { spanOf } from './timing';
