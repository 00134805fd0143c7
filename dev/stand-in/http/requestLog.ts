import type { IncomingMessage } from 'node:http';
import { performance } from 'node:perf_hooks';
import { text } from 'node:stream/consumers';
import { URL, URLSearchParams } from 'node:url';
import * as v from 'valibot';

export interface LoggedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** From the X-AP-Context header. */
  accountId: number | null;
  /** Parsed JSON or form fields. A body that is neither stays as text. */
  body: unknown;
  isWrite: boolean;
  /** Null until the reply leaves, and when none does. */
  status: number | null;
  /** Whether it changed any object. */
  applied: boolean;
  bytes: number;
  /** Real milliseconds from `performance.now()`, whatever the stand-in's clock says. */
  arrivedAt: number;
  /** Null only while a client is still waiting for it. */
  finishedAt: number | null;
}

const Json = v.pipe(v.string(), v.parseJson());

export async function readRequest(incoming: IncomingMessage): Promise<LoggedRequest> {
  const arrivedAt = performance.now();
  const { method = 'GET', url = '/', headers } = incoming;
  const { pathname: path, searchParams } = new URL(url, 'http://127.0.0.1');
  const context = /^adAccountId=(\d+);?$/.exec(String(headers['x-ap-context']));
  const isApi = path.startsWith('/v1/');
  return {
    method,
    path,
    query: Object.fromEntries(searchParams),
    accountId: context ? Number(context[1]) : null,
    body: parseBody(await text(incoming), headers['content-type'] ?? '', isApi),
    isWrite: isApi && ['POST', 'PUT', 'DELETE'].includes(method) && !path.endsWith('/query'),
    status: null,
    applied: false,
    bytes: 0,
    arrivedAt,
    finishedAt: null,
  };
}

function parseBody(body: string, contentType: string, isApi: boolean): unknown {
  if (body === '') return undefined;
  if (!contentType.startsWith(isApi ? 'application/json' : 'application/x-www-form-urlencoded')) return body;
  if (!isApi) return Object.fromEntries(new URLSearchParams(body));
  const parsed = v.safeParse(Json, body);
  return parsed.success ? parsed.output : body;
}

/** The longest chain of requests in which each arrived after the one before had finished. */
export function countRounds(requests: readonly LoggedRequest[]): number {
  const finish = (request: LoggedRequest): number => request.finishedAt ?? Number.MAX_VALUE;
  let rounds = 0;
  let chainEnd = -Infinity;
  // Always taking the request that finishes first leaves the most room for others.
  for (const request of [...requests].sort((a, b) => finish(a) - finish(b))) {
    if (request.arrivedAt < chainEnd) continue;
    rounds += 1;
    chainEnd = finish(request);
  }
  return rounds;
}
