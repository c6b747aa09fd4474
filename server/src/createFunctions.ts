import { initializeApp } from 'firebase-admin/app';
import { deleteAccount } from './functions/account';
import { applyEdits } from './functions/edits';
import { joinTrip } from './functions/invites';
import { travelTime } from './functions/legs';
import { leaveTrip, removeMember, transferOwnership } from './functions/members';
import { placeSearch } from './functions/places';
import { spreadDisplayName } from './functions/profile';
import { reportMessage } from './functions/reports';
import { requestCode, verifyCode } from './functions/signIn';
import { createTrip, deleteTrip, purgeDeletedTrip } from './functions/trips';
import type { Providers } from './providers/types';

/** Every callable and trigger, by the name that it is deployed under. */
export function createFunctions({ mailer, places, router }: Providers) {
  initializeApp();
  return {
    requestCode: requestCode(mailer),
    verifyCode: verifyCode(),
    deleteAccount: deleteAccount(),
    createTrip: createTrip(),
    joinTrip: joinTrip(),
    leaveTrip: leaveTrip(),
    deleteTrip: deleteTrip(),
    removeMember: removeMember(),
    transferOwnership: transferOwnership(),
    applyEdits: applyEdits(),
    placeSearch: placeSearch(places),
    travelTime: travelTime(router),
    reportMessage: reportMessage(mailer),
    spreadDisplayName: spreadDisplayName(),
    purgeDeletedTrip: purgeDeletedTrip(),
  };
}
