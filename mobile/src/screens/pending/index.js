import { PendingChanges } from './PendingChanges';

export const screens = { PendingChanges };
