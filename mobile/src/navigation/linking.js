import { Platform } from 'react-native';
import { STACKS, TABS } from './routes';

const paths = (names) =>
  Object.fromEntries(names.map((name) => [name, name.replace(/\B[A-Z]/g, '-$&').toLowerCase()]));

/** Addresses in a browser, such as /app/enquiry-detail?id=…. One opened directly has the tabs behind it. */
export function linkingFor(status) {
  const [first] = STACKS[status];
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      path: 'app',
      initialRouteName: first,
      screens: { ...paths(STACKS[status]), ...(first === 'Tabs' && { Tabs: { screens: paths(TABS) } }) },
    },
  };
}
