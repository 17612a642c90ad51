import { Schedule } from './Schedule';
import { ScheduleItem } from './ScheduleItem';
import { Survey } from './Survey';

export const screens = { Schedule, ScheduleItem, Survey };
