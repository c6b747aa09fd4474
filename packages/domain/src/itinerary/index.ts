export * from './legRule';
