import { spacedPhone } from './spaced-phone';

test('a stored number is spaced, and one that was typed is left alone', () => {
  expect(['+37255551234', '+3726000001', '55 55 12'].map(spacedPhone)).toEqual([
    '+372 5555 1234',
    '+372 600 0001',
    '55 55 12',
  ]);
});
