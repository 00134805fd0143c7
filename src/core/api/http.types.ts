export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: Record<string, string | number | boolean>;
  data?: unknown;
  timeoutMs?: number;
  /** How many times a 429 may be tried again. */
  retries?: number;
}

/** A whole HTTP reply, of any status. Header names are in lower case. */
export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  data: unknown;
}

/**
 * Wraps each try of one request. It calls `transmit` when the request may leave, and passes on its reply.
 * `retries` counts the tries before this one.
 */
export type Attempt = <Whole extends Reply>(
  transmit: (headers?: Record<string, string>) => Promise<Whole>,
  retries: number,
) => Promise<Whole>;
