import { once } from 'node:events';
import { request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

interface RelayedRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

interface RelayedReply {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  text: string;
}

export type Relay = (request: RelayedRequest) => Promise<RelayedReply>;

/** Carries requests, unchanged, for a runtime that has no sockets. It refuses every other origin. */
export function relayTo(origin: string): Relay {
  return async ({ method, url, headers, body }) => {
    if (!url.startsWith(`${origin}/`)) throw new Error(`${url} is not on ${origin}.`);
    const sent = request(url, { method, headers, agent: false }).end(body ?? undefined);
    const [reply] = (await once(sent, 'response')) as [IncomingMessage];
    return { status: reply.statusCode, headers: reply.headers, text: await text(reply) };
  };
}
