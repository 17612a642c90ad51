import { Home } from './Home';
import { Records } from './Records';

export const screens = { Home, Records };
