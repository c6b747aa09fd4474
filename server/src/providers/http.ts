import type { z } from 'zod';
import { ProviderError } from './types';

/** For all the requests behind one answer. It leaves a call the time to fail within ten seconds. */
export const PROVIDER_DEADLINE_MS = 6000;

interface JsonRequest<Reply> {
  provider: string;
  url: string;
  headers: Record<string, string | null | undefined>;
  signal: AbortSignal;
  /** The statuses whose body may hold an answer. */
  statuses: number[];
  reply: z.ZodType<Reply>;
}

export async function getJson<Reply>(request: JsonRequest<Reply>): Promise<Reply> {
  const { provider, url, signal, statuses, reply } = request;
  const headers = Object.entries(request.headers).filter((header): header is [string, string] =>
    Boolean(header[1]),
  );
  const response = await fetch(url, { headers, signal }).catch(() => {
    throw new ProviderError(`${provider} ${signal.aborted ? 'timed out' : 'could not be reached'}`);
  });
  const body = reply.safeParse(await response.json().catch(() => undefined));
  if (body.success && statuses.includes(response.status)) return body.data;
  throw new ProviderError(`${provider} gave no usable answer (HTTP ${response.status})`);
}
