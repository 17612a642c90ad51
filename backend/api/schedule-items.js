import { scheduleItem } from '#domain/schemas/enquiries.js';
import { createScheduleItem, deleteScheduleItem, updateScheduleItem } from '../services/schedule.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function scheduleRoutes(app) {
  resourceRoutes(app, 'scheduleItems')
    .create(scheduleItem.create, createScheduleItem)
    .patch(scheduleItem.patch, updateScheduleItem)
    .remove(deleteScheduleItem);
}
