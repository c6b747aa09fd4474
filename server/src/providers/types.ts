import type { Leg, Place, Point } from '@wayhuddle/domain';

export interface Mail {
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  send(address: string, mail: Mail): Promise<void>;
  sendToOperator(mail: Mail): Promise<void>;
}

interface PlaceQuestion {
  query?: string | null;
  near?: Point | null;
  language?: string | null;
}

export interface PlaceFinder {
  /** The credit that must be shown beside the results. */
  attribution: string;
  find(question: PlaceQuestion): Promise<Place[]>;
}

export interface Route {
  durationSec: number;
  mode: NonNullable<Leg['mode']>;
}

export interface Router {
  /** Null when there is no route. */
  route(from: Point, to: Point): Promise<Route | null>;
}

export interface Providers {
  mailer: Mailer;
  places: PlaceFinder;
  router: Router;
}

/** An outside service is down or not set up. The message is for the operator, and holds no user's data. */
export class ProviderError extends Error {
  override name = 'ProviderError';
}
