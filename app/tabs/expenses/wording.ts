import { localDay, printAmount, printMoney, printSigned } from '@wayhuddle/domain';
import type { Person } from '../../data/people';
import { dayLabel, instantLabel } from '../../locale/dates';
import { deviceLocale } from '../../locale/device';
import type { Tone } from '../../theme/palette';

/** "23,500" */
export const figure = (amount: string, currency: string): string =>
  printAmount(amount, currency, deviceLocale.tag);

/** "+23,500" */
export const signedFigure = (amount: string, currency: string): string =>
  printSigned(amount, currency, deviceLocale.tag);

/** "23,500 KRW" */
export const money = (amount: string, currency: string): string =>
  printMoney(amount, currency, deviceLocale.tag);

export const unsigned = (amount: string): string => amount.replace('-', '');

export function toneOfNet(net: string): Tone {
  if (net === '0') return 'muted';
  return net.startsWith('-') ? 'danger' : 'success';
}

export const asSubject = ({ name, isMe }: Person): string => (isMe ? 'You' : name);

export const asObject = ({ name, isMe }: Person): string => (isMe ? 'you' : name);

/** "Wed, Apr 7 at 09:05" */
export const momentLabel = (instant: number): string =>
  `${dayLabel(localDay(instant))} at ${instantLabel(instant)}`;

export const standingLabel = ({ standing }: Person): string | undefined =>
  ({ member: undefined, guest: 'Guest', former: 'No longer on the trip' })[standing];
