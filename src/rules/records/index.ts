export * from './budget';
export * from './entitlement';
export * from './item';
export * from './profile';
export * from './sandbox';
export * from './scenarioRun';
export * from './settings';
export * from './substitute';
