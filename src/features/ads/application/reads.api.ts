import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/bootstrap/services.types';
import { failureOf, type Failure } from '@/core/api/failure';

/** An endpoint's `query` returns one of these. */
export type Read = (services: Services) => Promise<unknown>;

const runRead: BaseQueryFn<Read, unknown, Failure> = async (read, { extra }) => {
  try {
    return { data: await read(extra as Services) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** The one RTK Query API. Features inject their own endpoints. */
export const readsApi = createApi({ reducerPath: 'reads', baseQuery: runRead, endpoints: () => ({}) });
