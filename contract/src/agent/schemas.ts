import { z } from 'zod';
import { pageQuery } from '../route';

/** A queue is what waits for an agent, oldest first. What is done comes newest first. */
export const queueQuery = pageQuery.extend({
  view: z.enum(['waiting', 'done']).default('waiting'),
});
export type QueueQuery = z.output<typeof queueQuery>;
export type QueueView = QueueQuery['view'];
