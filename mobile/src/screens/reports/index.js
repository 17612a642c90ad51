import { Report } from './Report';
import { Reports } from './Reports';

export const screens = { Report, Reports };
