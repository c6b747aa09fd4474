import { osrmRouter } from './osrm';
import { photonPlaces } from './photon';
import { checkedSettings, type ReadSetting } from './settings';
import { smtpMailer } from './smtp';
import type { Providers } from './types';

export function createProviders(readSetting: ReadSetting): Providers {
  const setting = checkedSettings(readSetting);
  return { mailer: smtpMailer(setting), places: photonPlaces(setting), router: osrmRouter(setting) };
}
