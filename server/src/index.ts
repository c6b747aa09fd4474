import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createProviders } from './providers/createProviders';

// One secret holds every credential, since each is optional and a declared secret must exist.
const secrets = defineJsonSecret<Record<string, string>>('PROVIDER_SECRETS');
setGlobalOptions({ region: defineString('REGION', { default: 'us-central1' }), secrets: [secrets] });

export const {
  requestCode,
  verifyCode,
  deleteAccount,
  createTrip,
  joinTrip,
  leaveTrip,
  deleteTrip,
  removeMember,
  transferOwnership,
  applyEdits,
  placeSearch,
  travelTime,
  reportMessage,
  spreadDisplayName,
  purgeDeletedTrip,
} = createFunctions(createProviders((name) => secrets.value()[name] ?? process.env[name]));
