export * from './compounding';
export * from './goalPlan';
export * from './humanLifeValue';
export * from './limits';
export * from './sip';
