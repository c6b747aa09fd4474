export * from './lines';
export * from './positions';
export * from './sections';
export * from './starterLists';
export * from './ticks';
