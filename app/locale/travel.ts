import { countryName, type Squeeze, type Stop, type Travel } from '@wayhuddle/domain';

/** "25 min", "2 h", "2 h 10 min". */
function durationLabel(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

/** Null where there is nothing to say, or nothing yet. */
export function travelLabel(travel: Travel): string | null {
  switch (travel.kind) {
    case 'timed':
      return `~${durationLabel(travel.minutes)} ${travel.mode === 'foot' ? 'on foot' : 'by car'}`;
    case 'transit':
      return `By ${travel.mode}`;
    case 'skippedCountry':
      return travel.countries.map(countryName).join(' to ');
    case 'samePlace':
      return 'Same place';
    case 'needsConnection':
      return 'Needs connection';
    case 'unavailable':
      return 'unavailable';
    case 'pending':
    case 'none':
      return null;
  }
}

export const squeezeLabel = ({ kind, minutes }: Squeeze): string =>
  kind === 'short' ? `${durationLabel(minutes)} short` : `Overlaps by ${durationLabel(minutes)}`;

/** "Jagalchi Market, Busan", and empty for a stop with no place. */
export const placeLabel = ({ placeName, placeCity }: Pick<Stop, 'placeName' | 'placeCity'>): string =>
  [placeName, placeCity !== placeName && placeCity].filter(Boolean).join(', ');
