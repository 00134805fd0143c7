import axios, { AxiosError, isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';

import type { Clock } from '@/core/time/clock';

import { ApiError, type Failure } from './failure';
import type { Attempt, HttpRequest, Reply } from './http.types';
import { isWorthWaitingFor } from './rateLimit';

const TIMEOUT_MS = 15_000;
const RETRIES = 3;

const TIMED_OUT: Failure = { kind: 'timed-out', message: 'Apple took too long to answer.', unanswered: true };
// A phone cannot tell a request that never left from a reply that never came.
const NO_REPLY: Failure = {
  kind: 'offline',
  message: 'No reply came from Apple. Check your connection.',
  unanswered: true,
};

export interface Http {
  /** Resolves with the last reply, whatever its status. Only a 429 is tried again. */
  send(request: HttpRequest, attempt: Attempt): Promise<Reply>;
}

/** `onOutcome` hears of every try whether a reply came. */
export function createHttp(clock: Clock, onOutcome: (replied: boolean) => void): Http {
  const instance = axios.create({
    withCredentials: false,
    // In a browser, looking for that cookie would hold each request until the screen had been drawn.
    withXSRFToken: false,
    headers: { 'Cache-Control': 'no-store' },
  });
  const platformAdapter = axios.getAdapter(instance.defaults.adapter);

  axiosRetry(instance, {
    retryCondition: ({ response }) => response !== undefined && isWorthWaitingFor(response),
    // A retry waits out the hold inside its attempt, like every other request.
    retryDelay: () => 0,
  });

  // Android reports axios's own timeout as a network error, so the deadline is kept here.
  async function transmit(config: InternalAxiosRequestConfig, timeoutMs: number): Promise<AxiosResponse> {
    const deadline = new AbortController();
    const callOff = clock.after(timeoutMs, () => deadline.abort());
    // axios's error holds the request, and so the token. It goes no further.
    const response = await platformAdapter({
      ...config,
      signal: deadline.signal,
      validateStatus: null,
    }).catch(() => null);
    callOff();
    onOutcome(response !== null);
    if (!response) throw new ApiError(deadline.signal.aborted ? TIMED_OUT : NO_REPLY);
    return response;
  }

  return {
    async send({ timeoutMs = TIMEOUT_MS, retries = RETRIES, ...request }, attempt) {
      async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
        const response = await attempt(
          (headers) => transmit({ ...config, headers: config.headers.concat(headers) }, timeoutMs),
          config['axios-retry']?.retryCount ?? 0,
        );
        if (response.status !== 429) return response;
        throw new AxiosError('Too many requests', AxiosError.ERR_BAD_REQUEST, config, null, response);
      }

      const { status, headers, data } = await instance
        .request({ ...request, adapter, 'axios-retry': { retries } })
        .catch((error: unknown) => {
          if (isAxiosError(error) && error.response) return error.response;
          throw error;
        });
      return { status, headers, data };
    },
  };
}
