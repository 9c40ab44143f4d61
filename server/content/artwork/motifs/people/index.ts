export * from './characters.js';
export { type Character, drawPerson } from './person.js';
export * from './groups.js';
