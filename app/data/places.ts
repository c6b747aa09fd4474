import type { CallResult, Point } from '@wayhuddle/domain';
import pTimeout from 'p-timeout';
import { deviceLocale } from '../locale/device';
import { PATIENCE } from './legScheduler';
import { callServer } from './server';

/** With a query, `near` biases the search. Alone, it asks what is there. */
export const findPlaces = (query: string | null, near: Point | null): Promise<CallResult<'placeSearch'>> =>
  pTimeout(callServer('placeSearch', { query, near, language: deviceLocale.language }), PATIENCE);
