export * from './characters.js';
export { type Character, drawPerson, type PersonOptions } from './person.js';
export * from './groups.js';
export type { ArmPose } from './limbs.js';
