import { defineCollectionEndpoints } from '../api/collection';
import { scheduleInputSchema, scheduleSchema, scheduleUpdateSchema } from './schemas';

export const scheduleEndpoints = defineCollectionEndpoints('schedules', 'operator', {
  item: scheduleSchema,
  create: scheduleInputSchema,
  update: scheduleUpdateSchema,
});
