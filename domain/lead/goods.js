import { anyWord, aroundMatch, valuesOf } from './message.js';

const CARS = `cars?, sedan, suv, hatchback, (?:four|4).?wheeler, swift(?! (?:re|de|se)), dzire, alto, wagon ?r, baleno, creta, i10, i20, innova,
  nexon, honda city, verna, ertiga, brezza, scorpio, fortuner, seltos, xuv ?\\d*, thar, कार`;
const BIKES = `bikes?, motor ?cycles?, motor ?bikes?, scooty, scooters?, (?:two|2).?wheelers?, activa, bullet, royal enfield,
  pulsar, splendor, jupiter, ktm, बाइक, स्कूटी`;
// On its own "gaadi" or "vehicle" is as often the truck that the customer wants.
const VEHICLE = anyWord(
  `${CARS}, ${BIKES}, (?<=no |without |any |koi )(?:vehicles?|gaa?di), (?:vehicles?|gaa?di|गाड़ी)(?= (?:bhi|nahi|nhi|also|too|भी|नहीं))`,
  'g',
);
const NO_BEFORE =
  /\b(?:no|not|without|except|excluding|don'?t|do not|koi|bina|sold|selling)\b(?: (?:a|any|the|my|have|need|to|of|for|shift|move|moving|shifting|including|transport|car|bike|or|and))*[ /]*$/i;
const NO_AFTER =
  /^(?:[ /](?:or|ya|and|car|bike|transport|shifting|is|will|to|be|koi|bhi|wagera|bhejni|bhejna|le jani|le jana))*[ :?-]*(?:nahi|nahin|nhi|not|no$|none|nil|नहीं)|\b(?:myself|ourselves|khud|self.?driv|(?:will|'ll) (?:drive|ride)|already sold)/i;
const DRIVEN = /\b(?:drive|driving|ride|riding)(?: down)?(?: my| the| our)?(?: own)? $/i;

const COUNTS = { one: 1, single: 1, ek: 1, two: 2, do: 2, double: 2, three: 3, teen: 3, four: 4, char: 4 };
const HOME_SIZE =
  /(?<![\d.a-z])(\d(?:\.5)?|one|single|ek|two|do|double|three|teen|four|char)[ -]?(b\.?h\.?k|bed ?rooms?|बीएचके|r\.?k\b|room kitchen)/gi;

/** Kinds of goods by their words, the most telling first. */
const KINDS = [
  ['Villa', anyWord('villa, bungalow, kothi, duplex')],
  ['1 RK', anyWord('studio (?:flat|apartment)')],
  [
    'Office',
    anyWord(`office (?:shift\\w*|reloc\\w*|mov\\w+|furniture|goods|items|setup|equipment|ka saa?maa?n), workstations?,
    (?:shift|shifting|move|moving|relocate|relocating) (?:of )?(?:our |my |an |the |a )?(?:\\w+ )?(?<!to |from )office, corporate (?:shifting|relocation),
    (?<=: ?|^|\\n|, )office(?=$|\\n|,), ऑफिस, दफ्तर`),
  ],
  ['Part load', anyWord('part.?(?:truck )?load, ptl, ltl, shar(?:ed|ing) (?:load|truck)')],
  ['Full load', anyWord('full.?(?:truck.?)?load, ftl, full truck, p(?:oo|u)r[ai] (?:truck|gaa?di)')],
  [
    'Commercial goods',
    anyWord(
      'commercial, industrial, machinery, raw materials?, (?:factory|shop|dukaa?n) (?:goods|stock|material|ka)',
    ),
  ],
  [
    'Few items',
    anyWord(`(?:few|some|couple of) (?:household |small )?(?:items|things|boxes|cartons|bags), single item, thoda (?:sa )?saa?maa?n, kuch saa?maa?n,
    (?:only|just|sirf|bas) (?:a |an |one |ek |my |\\d+ )?(?:\\w+ )?(?:fridge|sofa|bed|almirah|washing machine|tv|boxes|cartons|bags|luggage)`),
  ],
  [
    'Household',
    anyWord(
      'house ?hold, (?:house|home|ghar|flat|room) (?:shift\\w*|reloc\\w*|goods|items), ghar(?:elu| ka)(?: p(?:oo|u)ra)? saa?maa?n, घर का सामान, घरेलू',
    ),
  ],
];
const PIECES = anyWord(
  '(?:a|an|one|ek|[1-3]) (?:double |single )?(?:fridge|sofa|bed|almirah|washing machine|tv|cot)',
);
const WHOLE_HOME = anyWord('house, home, flat, ghar, etc, everything, all');
const OTHER_GOODS = anyWord(
  'saa?maa?n, goods, items, furniture, luggage, boxes, fridge, sofa, bed, house, home, flat, also, too, bhi, bhk, सामान',
);

const isDenied = (match) => {
  const { before, after } = aroundMatch(match);
  return NO_BEFORE.test(before) || NO_AFTER.test(after) || DRIVEN.test(before);
};

const vehiclesIn = (text) =>
  [...text.matchAll(VEHICLE)].filter((match) => !/^ ?(?:park|wash|loan)/i.test(aroundMatch(match).after));

export function readHasVehicle(message) {
  const [answer] = valuesOf(message, 'vehicle');
  if (/^(?:yes|y|haa?n?|1)\b/i.test(answer ?? '')) return true;
  const text = message.lines.map((line) => (line.kind === 'vehicle' ? line.value : line.text)).join('\n');
  const vehicles = vehiclesIn(text);
  if (vehicles.some((match) => !isDenied(match))) return true;
  if (/^(?:no|n|none|nil|nahi|0)\b/i.test(answer ?? '') || vehicles.length) return false;
  return answer && vehiclesIn(message.text).some((match) => !isDenied(match)) ? true : undefined;
}

function homeSizes(text) {
  return [...text.matchAll(HOME_SIZE)]
    .filter(
      (match) =>
        !/\bnot (?:a )?$/i.test(aroundMatch(match).before) &&
        !/\d ?(?:or|ya|\/|-) ?$/i.test(
          aroundMatch(match)
            .before.slice(-6)
            .replace(/\d\d.*/, ''),
        ),
    )
    .map((match) => `${COUNTS[match[1].toLowerCase()] ?? match[1]} ${/^r/i.test(match[2]) ? 'RK' : 'BHK'}`);
}

/** One of the goods types, when the text names it. */
export function readGoodsType(text) {
  const [size] = homeSizes(text);
  if (size) return /^[1-4] BHK$|^1 RK$/.test(size) ? size : undefined;
  const kind = KINDS.find(([, pattern]) => {
    const match = pattern.exec(text);
    return match && !NO_BEFORE.test(aroundMatch(match).before);
  });
  if (kind) return kind[0];
  const vehicles = vehiclesIn(text)
    .filter((match) => !isDenied(match))
    .map((match) => match[0]);
  if (PIECES.test(text) && !WHOLE_HOME.test(text)) return 'Few items';
  if (OTHER_GOODS.test(text.replace(/\bno (?:other )?\w+(?: goods| items)?/gi, ''))) return undefined;
  const [car, bike] = [CARS, BIKES].map((list) => anyWord(list).test(vehicles.join(' ')));
  return car === bike ? undefined : car ? 'Car' : 'Bike';
}
