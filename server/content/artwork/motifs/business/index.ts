export * from './buildings.js';
export * from './germs.js';
export * from './money.js';
export * from './scenery.js';
export * from './stationery.js';
export * from './typography.js';
export * from './vehicles.js';
