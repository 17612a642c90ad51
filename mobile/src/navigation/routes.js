import { screens as account } from '../screens/account';
import { screens as billing } from '../screens/billing';
import { screens as customers } from '../screens/customers';
import { screens as dashboard } from '../screens/dashboard';
import { screens as enquiries } from '../screens/enquiries';
import { screens as enquiryImport } from '../screens/import';
import { screens as jobs } from '../screens/jobs';
import { screens as pending } from '../screens/pending';
import { screens as reports } from '../screens/reports';
import { screens as schedule } from '../screens/schedule';

export const SCREENS = {
  ...account,
  ...billing,
  ...customers,
  ...dashboard,
  ...enquiries,
  ...enquiryImport,
  ...jobs,
  ...pending,
  ...reports,
  ...schedule,
};

export const TAB_ICONS = {
  Home: 'home',
  Enquiries: 'chatbubbles',
  Jobs: 'cube',
  Billing: 'receipt',
  Customers: 'people',
  More: 'menu',
};

export const TABS = Object.keys(TAB_ICONS).filter((name) => name in SCREENS);

const ENTRANCES = ['SignIn', 'BusinessSetup'];

/** The stack's routes for each session status; the first is where it starts. */
export const STACKS = {
  signedOut: ['SignIn', 'About'],
  noBusiness: ['BusinessSetup'],
  ready: [
    'Tabs',
    ...Object.keys(SCREENS).filter((name) => !(name in TAB_ICONS) && !ENTRANCES.includes(name)),
  ],
};
