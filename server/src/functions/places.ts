import { MINUTE_MS } from '@wayhuddle/domain';
import type { PlaceFinder } from '../providers/types';
import { profileDoc } from '../store/documents';
import { accountIn } from '../store/profiles';
import { throttle } from '../store/rateLimits';
import { signedInCall } from './callable';

const searches = { name: 'searches', complaint: 'Too many searches.', count: 120, perMs: MINUTE_MS };

export const placeSearch = (finder: PlaceFinder) =>
  signedInCall('placeSearch', async (question, callerId) => {
    await Promise.all([profileDoc(callerId).get().then(accountIn), throttle(searches, callerId)]);
    return { places: await finder.find(question), attribution: finder.attribution };
  });
