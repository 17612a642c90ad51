/** The 28 states and 8 union territories with their GST codes, by name. */
export const STATES = [
  ['35', 'Andaman and Nicobar Islands'],
  ['37', 'Andhra Pradesh'],
  ['12', 'Arunachal Pradesh'],
  ['18', 'Assam'],
  ['10', 'Bihar'],
  ['04', 'Chandigarh'],
  ['22', 'Chhattisgarh'],
  ['26', 'Dadra and Nagar Haveli and Daman and Diu'],
  ['07', 'Delhi'],
  ['30', 'Goa'],
  ['24', 'Gujarat'],
  ['06', 'Haryana'],
  ['02', 'Himachal Pradesh'],
  ['01', 'Jammu and Kashmir'],
  ['20', 'Jharkhand'],
  ['29', 'Karnataka'],
  ['32', 'Kerala'],
  ['38', 'Ladakh'],
  ['31', 'Lakshadweep'],
  ['23', 'Madhya Pradesh'],
  ['27', 'Maharashtra'],
  ['14', 'Manipur'],
  ['17', 'Meghalaya'],
  ['15', 'Mizoram'],
  ['13', 'Nagaland'],
  ['21', 'Odisha'],
  ['34', 'Puducherry'],
  ['03', 'Punjab'],
  ['08', 'Rajasthan'],
  ['11', 'Sikkim'],
  ['33', 'Tamil Nadu'],
  ['36', 'Telangana'],
  ['16', 'Tripura'],
  ['09', 'Uttar Pradesh'],
  ['05', 'Uttarakhand'],
  ['19', 'West Bengal'],
].map(([code, name]) => ({ code, name }));

// Codes that old GSTINs still carry, and the state that took each over.
const SUCCEEDED_BY = { 25: '26', 28: '37' };
// Union territories with no legislature levy UTGST in place of SGST.
const UTGST = ['04', '26', '31', '35', '38'];

const BY_CODE = new Map(STATES.map((state) => [state.code, state]));

export const stateFor = (code) => BY_CODE.get(SUCCEEDED_BY[code] ?? code) ?? null;

export const localTaxName = (code) => (UTGST.includes(code) ? 'UTGST' : 'SGST');
