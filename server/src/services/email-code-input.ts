import { ApiError } from '../errors.js';

// Narrower than RFC 5322: no quoted local part, address literal or bare host name.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

// NFKC converts the full-width characters of Japanese keyboards to ASCII.

export function normalizeEmail(input: string): string {
  const email = input.normalize('NFKC').trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw new ApiError('invalid_request', 'email must be an email address', {
      field: 'email',
    });
  }
  return email;
}

export function normalizeCode(input: string): string {
  const code = input.normalize('NFKC').replaceAll(/[\s-]/g, '');
  if (!/^\d{6}$/.test(code)) {
    throw new ApiError('invalid_request', 'code must have 6 digits', {
      field: 'code',
    });
  }
  return code;
}
