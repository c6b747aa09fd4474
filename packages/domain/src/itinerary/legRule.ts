import type { LegEnd } from '../calls';

const spot = ({ lat, lng }: LegEnd) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** A changed place makes a different leg, so a late answer for the old place cannot land on it. */
export const legId = (from: LegEnd, to: LegEnd): string =>
  `${from.stopId}@${spot(from)}~${to.stopId}@${spot(to)}`;

/** Whether a router may be asked about a pair. An unknown country counts as no border. */
export function legRule(from: LegEnd, to: LegEnd): 'skippedCountry' | 'samePlace' | 'route' {
  if (from.countryCode && to.countryCode && from.countryCode !== to.countryCode) return 'skippedCountry';
  return spot(from) === spot(to) ? 'samePlace' : 'route';
}
