import * as f from './fields.js';

export const customer = f.bodies({
  name: f.text(f.LIMITS.name),
  phone: f.phone,
  altPhone: f.optional(f.phone),
  email: f.optional(f.email),
  address: f.text(f.LIMITS.address),
  stateCode: f.optional(f.stateCode),
  gstin: f.optional(f.gstin),
  notes: f.text(f.LIMITS.note),
});
