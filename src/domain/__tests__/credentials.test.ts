import openApi from '../../../server/openapi.json';
import {
  getNewPasswordError,
  isEmailValid,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  parseMailedCode,
} from '../credentials';

test('accepts an address with surrounding spaces and capitals', () => {
  expect(isEmailValid(' Stage.Manager+tour@Example.org ')).toBe(true);
});

test.each(['name', 'name@example', 'a@example.org, b@example.org'])('rejects the address %s', (email) => {
  expect(isEmailValid(email)).toBe(false);
});

test('rejects a password of 7 characters', () => {
  expect(getNewPasswordError('1234567')).toBe('tooShort');
});

test('measures the maximum password length in bytes', () => {
  expect(getNewPasswordError('é'.repeat(37))).toBe('tooLong');
});

test('reads a code that is pasted with spaces', () => {
  expect(parseMailedCode(' 123 456\n')).toBe('123456');
});

test('the sign-up form has the limits of the API', () => {
  expect(openApi.components.schemas.SignUpRequest.properties).toMatchObject({
    password: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_BYTES },
    displayName: { maxLength: MAX_DISPLAY_NAME_LENGTH },
  });
});
