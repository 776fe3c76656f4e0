/* global jest */
// Tests look for text as it is read, without the invisible characters that hold a range together.
jest.mock('../../src/utils/device/unbroken', () => ({ unbroken: text => text }));
