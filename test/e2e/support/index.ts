export { expect } from '@playwright/test';
export * from '../../support/inbox';
export * from '../../support/seed';
export * from '../../support/standIns';
export * from './accessibility';
export * from './fixtures';
export * from './touch';
