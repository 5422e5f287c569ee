import { format } from 'node:util';

const EXPECTED_MESSAGES = [
  // Jest loads the swipeable row's CommonJS build, whose callbacks Babel does not make worklets.
  'Some of the callbacks in the gesture are worklets',
  // Real file and compression calls settle at any time, also between two `act` scopes.
  'was not wrapped in act',
];

let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((args) => format(...args));
  consoleErrorSpy.mockClear();
  const isUnexpected = (message) => !EXPECTED_MESSAGES.some((text) => message.includes(text));
  expect(messages.filter(isUnexpected)).toEqual([]);
});
