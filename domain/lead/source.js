import { DEFAULT_SOURCES } from '../defaults.js';
import { anyWord, valuesOf } from './message.js';

/** How each source shows in a message. A portal outranks the words of a lead that it carries. */
const SIGNS = [
  ['Justdial', 'just ?dial, jd, जस्टडायल'],
  ['IndiaMART', 'india ?mart'],
  ['Sulekha', 'sulekha'],
  ['Facebook', 'facebook, fb, meta lead'],
  [
    'Repeat customer',
    `(?:repeat|old|existing|purana) customer, you (?:had |guys |people )?(?:shifted|moved) (?:us|me|my|our), used your services?,
    (?:shifted|moved) with you, pichh?li baar (?:bhi )?aap\\w*, aapne (?:hi )?(?:pehle|pichh?le|hamara|mera)`,
  ],
  [
    'Referral',
    `referr?al, refer+ed, recommended, suggested (?:you|your), reference (?:of|from|se), ref(?:erence)? by,
    (?:gave|shared|given) (?:me )?(?:your|ur) (?:number|no|contact), (?:number|no|contact) from (?!google|the|your|net|internet)\\w+,
    ne (?:aap ?ka |apka )?(?:number|no) diya`,
  ],
  ['Google', 'google(?! ?(?:pay|maps?\\.|meet|forms?|\\.com|drive)), googled'],
  [
    'Website',
    'web ?site, web (?:form|enquiry|lead), contact (?:us )?form, (?:quote|enquiry) form, form submission, your site',
  ],
  ['Walk-in', 'walk.?in, walked in'],
  ['WhatsApp', 'whatsapp (?:enquiry|lead), (?:enquiry|lead) (?:via|on|from) whatsapp'],
].map(([source, words]) => [source, anyWord(words)]);

const signIn = (text) => SIGNS.find(([, pattern]) => pattern.test(text))?.[0];

export function readSource(message) {
  const [stated = ''] = valuesOf(message, 'source');
  const named = DEFAULT_SOURCES.find((source) => source.toLowerCase() === stated.toLowerCase());
  return named ?? signIn(stated) ?? signIn([...message.senders, message.text].join('\n'));
}
