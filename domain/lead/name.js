import { cityKey, findCity } from '../cities.js';
import { findPhones, isCustomerEmail } from './contact.js';
import { ALSO_WORDS, LOCALITIES } from './localities.js';
import { valuesOf } from './message.js';

/** Words that end a name: the small words of both languages, and the trade's own. */
const NOT_NAMES = new Set(
  `a an the and or but i im me my we our us you your he she his her it its this that these is am are was be been has have
  had will would can could do does not no yes ok okay so if as at by for from in of on to with via near here there now also
  only just very please pls plz kindly hi hii hello hey dear sir madam mam maam team all good morning evening afternoon
  thanks thank thx regards sorry urgent urgently asap need needs needed want wants required require requirement looking
  planning interested going getting having trying writing calling staying living working based currently transferred posted
  moving move moves shift shifting relocating relocation transport transportation send share give tell reply call contact
  reach ping whatsapp wa sms message msg mobile mob phone ph cell tel number num email mail name details detail detailed
  quote quotation rate rates price cost charges budget estimate best lowest new old lead enquiry inquiry query customer client
  user buyer caller guest unknown anonymous test na nil none null provided available given mentioned packers packer movers
  mover logistics cargo carriers roadways services service pvt ltd limited company enterprises traders industries solutions
  technologies bank admin manager hr support sales office home house household flat villa goods items item furniture
  luggage boxes load truck car bike scooty activa vehicle bhk rk area source time type size pickup drop destination address student floor lift road nagar sector colony layout city local
  date today tomorrow next month week monday tuesday wednesday thursday friday saturday sunday jan feb mar apr may jun jul
  aug sep sept oct nov dec january february march april june july august september october november december justdial jd
  sulekha indiamart facebook google website instagram india forwarded sent regarding about what when how who any anytime
  after before alternate alt wife husband brother father friend someone somebody one two missed fixed confirmed flexible
  hai hain hu hun hoon h se ko ka ki ke ne me mein main mai mera meri mujhe hum aap aapka ye yeh bhai bhaiya bhaiyya ji
  sahab namaste namaskar bol baat karo kare karein karna kijiye batao bataye saman samaan ghar kal aaj nahi chahiye naam
  dhanyawad shukriya jaldi है हूँ हूं से को का की के जी बोल मेरा नाम फोन मोबाइल नंबर संपर्क धन्यवाद नमस्ते सामान`.split(
    /\s+/,
  ),
);

const TITLE = /^(?:mr|mrs|ms|miss|dr|shri|smt|sri|prof|capt|col|major|adv|er|श्री)\b\.? ?/i;
const FIRM = /^[^,\n(]{0,50}\b(?:pvt|ltd|llp|traders|enterprises|industries|solutions)\b/i;
const HONORIFIC = / (?:bhai|ji|sir|madam|sahab)$/i;
const WORD = /^[a-z\u0900-\u0963][a-z\u0900-\u0963.']*$/i;

const isPlace = (text) =>
  !ALSO_WORDS.has(cityKey(text)) && Boolean(findCity(text) ?? LOCALITIES.get(cityKey(text)));
const isNameWord = (word) =>
  WORD.test(word) && !NOT_NAMES.has(word.toLowerCase().replace(/[.']/g, '')) && !isPlace(word);
const isCapitalised = (word) => !/^[a-z]/.test(word);

function spell(words) {
  const name = words.join(' ').replace(/\.$/, '');
  if (words.length > 4 || name.length < 3 || name.length > 60) return undefined;
  const oneCase = name === name.toLowerCase() || name === name.toUpperCase();
  return oneCase ? name.toLowerCase().replace(/(?:^|[ .'])[a-z]/g, (start) => start.toUpperCase()) : name;
}

/** The name that this text starts with. `sure` says that the context promises one, in any letter case. */
function leadingName(text, sure) {
  if (FIRM.test(text.split(/ (?:from|of|at) /i)[0])) return undefined;
  const words = [];
  for (const word of text
    .trim()
    .replace(TITLE, '')
    .split(/[,;:!?(<|/\n\d+।"-]/)[0]
    .trim()
    .split(' ')) {
    if (!isNameWord(word) || !(isCapitalised(word) || (sure && !words.some(isCapitalised)))) break;
    words.push(word);
    if (/[a-z]{3}\.$/i.test(word)) break;
  }
  return spell(words);
}

/** The name that this text is, with nothing else in it. */
function wholeName(text, sure) {
  const words = text
    .replace(/^[ ,.(-]+|[ ,.:()-]+$/g, '')
    .replace(TITLE, '')
    .replace(/ (?:ji|sir|here)$/i, '')
    .split(' ');
  const fits = words.every((word) => isNameWord(word) && (sure || isCapitalised(word)));
  return fits && !isPlace(words.join(' ')) ? spell(words) : undefined;
}

const SENTENCE_END = /[\n,;:!?।(]|(?<=[a-z\d]{3})(?<!mrs|smt|prof|capt)\. | - /i;

/** The name that this text ends with. */
function trailingName(text) {
  const clause = text
    .slice(-80)
    .replace(/[ ,.:(-]+$/, '')
    .split(SENTENCE_END)
    .pop();
  const words = clause.trim().split(' ');
  const start = words.findLastIndex((word) => !isNameWord(word) || !isCapitalised(word)) + 1;
  if (start === 0 || !words.slice(start).length) return wholeName(clause, words.length === 2);
  // After these a capitalised word is a place, a firm or a third person.
  return /^(?:to|from|in|at|by|near|se|→|of|sector|road|nagar|honda|maruti|hyundai|tata)$/i.test(
    words[start - 1],
  )
    ? undefined
    : wholeName(words.slice(start).join(' '));
}

const after = (pattern, sure) => (message) =>
  [...message.text.matchAll(pattern)].map((match) =>
    leadingName(message.text.substr(match.index + match[0].length, 80), sure),
  );

const before = (pattern) => (message) =>
  [...message.text.matchAll(pattern)].map((match) => trailingName(message.text.slice(0, match.index)));

function fromLabels(message) {
  const [surname] = valuesOf(message, 'surname');
  return [
    ...valuesOf(message, 'name').map((value) => leadingName(surname ? `${value} ${surname}` : value, true)),
    ...valuesOf(message, 'phone').map((value) => wholeName(value.split(/[\d+]/)[0])),
  ];
}

const fromMailHeader = (message) =>
  valuesOf(message, 'from').map((value) => {
    const [, name, address] = /^"?([^<"]{1,60})"? ?<(.+)>/.exec(value) ?? [];
    return name && isCustomerEmail(address) ? wholeName(name, true) : undefined;
  });

const PHONE_LABEL =
  /[ ,.(-]*\b(?:my )?(?:mob(?:ile)?|ph(?:one)?|contact|cell|m|call|whatsapp|on|at)(?: (?:no|number))?[ .:-]*$/i;

const besidePhone = ({ text }) =>
  findPhones(text).flatMap((match) => {
    const end = match.index + match[0].length;
    const lead = text.slice(Math.max(0, match.index - 100), match.index).replace(PHONE_LABEL, '');
    const rest = text
      .slice(end, end + 60)
      .replace(/^[ ,.)(\n-]+/, '')
      .split(SENTENCE_END)[0];
    return [
      trailingName(lead.trimEnd().replace(HONORIFIC, '')),
      wholeName(rest, end + rest.length + 3 >= text.length),
    ];
  });

/** A first or last line or sentence that holds a name and nothing else. */
function standingAlone({ text, lines }) {
  const parts = text.split(SENTENCE_END).filter((part) => part.trim());
  if (parts.length < 2) return [];
  const [first, last] = [lines[0].kind ? '' : parts[0], lines.at(-1).kind ? '' : parts.at(-1)];
  const signed = /[\n.?!] ?-? ?$|- ?$/.test(text.slice(0, text.lastIndexOf(last)).slice(-4));
  return [signed ? wholeName(last) : undefined, first.trim().includes(' ') ? wholeName(first) : undefined];
}

/** Ways to find the name, the surest first. */
const FINDERS = [
  fromLabels,
  after(
    /(?:\bmy name is|\bmy name's|(?<!company |society |building )\bname is|\bmy ?self|\bnaam(?: hai)?|नाम) /gi,
    true,
  ),
  after(/(?:\b(?:main|mai|me|mein)|मैं) (?=[^\n,.]{3,40}(?: bol| baat kar| बोल))/gi, true),
  after(/\b(?:this is|i am|i'?m) /gi, false),
  before(
    /(?: from [a-z]+)? (?:here(?![ ]to)|this side|bol rah[ai]|(?:has |have )?(?:enquired|inquired|requested|searched)|is (?:looking|interested))\b/gi,
  ),
  after(
    /\b(?:enquiry|inquiry|lead|query|request|call|message|submission) (?:received )?(?:from|by):? /gi,
    false,
  ),
  after(
    /\b(?:regards|rgds|sincerely|thanks|thank you|thx|cheers|dhanyawad)[,.! -]*\n?[ -]*(?=[A-Z])/gi,
    false,
  ),
  (message) => message.senders.map((sender) => wholeName(sender, true)),
  fromMailHeader,
  besidePhone,
  after(/\b(?:contact|call|ask for|customer|client|name|party) /gi, false),
  after(/\b(?:this is|i am|i'?m) (?=[a-z]+(?: [a-z]+)?(?: from |[,.]))(?![a-z]+(?:ing|ed)\b)/gi, true),
  standingAlone,
];

export function readName(message) {
  for (const find of FINDERS) {
    const name = find(message).find(Boolean);
    if (name) return name;
  }
  return undefined;
}
