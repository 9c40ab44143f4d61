export { expect, test } from './fixtures';
export type { InputFile, Phone, ReceivedFile } from './phone';
export {
  forEachVariant,
  takeScreenshot,
  waitForTransition,
} from './screenshots';
export { createPhoneNumber, type TestServer } from './testServer';
