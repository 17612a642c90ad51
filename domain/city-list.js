/** Cities by GST state code. The first name is the usual one; the rest are other spellings. */
export const CITIES_BY_STATE = {
  27: [
    ['Mumbai', 'Bombay'],
    ['Pune', 'Poona'],
  ],
  29: [['Bengaluru', 'Bangalore']],
};
