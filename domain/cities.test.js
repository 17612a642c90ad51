import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITIES, cityKey, findCity, routeOf, suggestCities } from './cities.js';
import { stateFor } from './states.js';

test('over 400 cities are listed, each in a real state', () => {
  assert.ok(CITIES.length > 400);
  assert.deepEqual(
    CITIES.filter((city) => stateFor(city.stateCode)?.code !== city.stateCode),
    [],
  );
});

test('no spelling names two cities', () => {
  const keys = CITIES.flatMap((city) => city.spellings.map(cityKey));
  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
});

test('old names, short forms and Devanagari find the city and its state', () => {
  assert.deepEqual(
    ['BLR', 'poona', 'new  delhi', 'मुंबई'].map((text) => findCity(text).stateCode),
    ['29', '27', '07', '27'],
  );
  assert.equal(routeOf({ fromCity: 'vizag', toCity: 'some town' }), 'Visakhapatnam → Some Town');
});

test("suggestions put the business's own cities first, then the biggest", () => {
  assert.deepEqual(suggestCities('b', ['Baramati', 'Pune'], 3), ['Baramati', 'Bengaluru', 'Bhopal']);
  assert.equal(suggestCities('bomb', [])[0], 'Mumbai');
  assert.deepEqual(suggestCities('', ['Pune']), ['Pune']);
});
