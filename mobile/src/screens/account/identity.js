import { formatPhone } from '@bilty/domain/phone.js';
import { identity } from '@bilty/domain/schemas/fields.js';

const isEmail = (text) => text.includes('@');

export const formatIdentity = (text) => (isEmail(text) ? text : formatPhone(text));

const TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** The field and the rule for an identity, given the channels over which the server can send a code. */
export function identityEntry({ phone, email } = {}) {
  if (phone && !email) {
    return {
      field: { label: 'Mobile number', inputMode: 'tel' },
      schema: identity.refine((text) => !isEmail(text), 'Enter a 10-digit mobile number'),
    };
  }
  if (email && !phone) {
    return {
      field: { label: 'E-mail', inputMode: 'email', ...TYPED },
      schema: identity.refine(isEmail, 'Enter an e-mail like name@example.com'),
    };
  }
  return { field: { label: 'Mobile number or e-mail', inputMode: 'email', ...TYPED }, schema: identity };
}
