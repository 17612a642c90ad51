import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contactPart, customerGains, customerMeant, enquiryCapture, movePart } from './enquiry-capture.js';

const meera = { name: 'Meera Iyer' };
const ravi = { name: 'Ravi Iyer' };

test('a number is enough, and the form splits into a customer and an enquiry', () => {
  const values = enquiryCapture.parse({ phone: '+91 98765 43210', toCity: 'Goa', followUp: 'Tomorrow' });
  assert.deepEqual(contactPart(values), { phone: '9876543210' });
  assert.deepEqual(movePart(values), { toCity: 'Goa' });
});

test('no name, or part of one, means the customer who has the number', () => {
  for (const name of ['', 'meera', 'Mrs. Meera Iyer', 'Meera ji', 'Meera S Iyer'])
    assert.equal(customerMeant(name, [meera, ravi]), meera);
  assert.equal(customerMeant('Ravi', [meera, ravi]), ravi);
});

test('another name on the same number is someone new, unless the customer had no name', () => {
  const nameless = { name: null };
  assert.equal(customerMeant('Ravi Iyer', [meera]), null);
  assert.equal(customerMeant('Ravi Iyer', [meera, nameless]), nameless);
});

test("a customer's own name always finds them", () => {
  const names = fc.uniqueArray(fc.stringMatching(/^[a-c]( [a-c]){0,2}$/), { minLength: 1 });
  fc.assert(
    fc.property(names, (list) => {
      const customers = list.map((name) => ({ name }));
      return customers.every((customer) => customerMeant(customer.name, customers) === customer);
    }),
    { seed: 1 },
  );
});

test('a known customer gains what they lacked and loses nothing', () => {
  const typed = { name: 'Meera', email: null, fromCity: 'cochin' };
  assert.deepEqual(customerGains({ name: null, stateCode: null }, typed), { name: 'Meera', stateCode: '32' });
  assert.deepEqual(customerGains({ name: 'Meera Iyer', stateCode: '27' }, typed), { stateCode: '27' });
});
