import fc from 'fast-check';
import { html } from './markup';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&#96;': '`', '&amp;': '&' };
const read = (source) => source.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);
const typed = fc.string({ unit: fc.constantFrom(...'<>&"\'`$ a', 'src=', '&amp;', 'श') });

test('whatever is typed stays text: alone, in a list, after a dollar sign and in an attribute', () => {
  fc.assert(
    fc.property(typed, typed, (first, second) => {
      const source = String(html`<img src="${first}" />$${first}${[second, [first]]}`);
      expect(source.match(/[<>"]/g)).toEqual(['<', '"', '"', '>']);
      expect(read(source)).toBe(`<img src="${first}" />$${first}${second}${first}`);
    }),
    { seed: 1 },
  );
});

test('markup nests, line breaks print, zero prints and empty values do not', () => {
  expect(String(html`<p>${[html`<b>${'a\nb'}</b>`, 0, null, undefined, false]}</p>`)).toBe(
    '<p><b>a<br>b</b>0</p>',
  );
});
