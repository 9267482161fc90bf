import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import { classifyFailure, type Failure } from '../services/classifyFailure';
import { TOPICS, type ServiceContext } from '../services/context';

export const baseQuery = fakeBaseQuery<Failure>();

/** The cache of what the screens show. Each slice injects its endpoints. */
export const serviceApi = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // The default would hold every reload until a running band sync ends.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Adapts a service to a `queryFn`, and reports its failure to the error log. */
export function callService<Argument, Result>(
  service: (context: ServiceContext, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return async (argument, api) => {
    const context = api.extra as ServiceContext;
    try {
      // RTK Query treats `data: undefined` as a missing result.
      return { data: ((await service(context, argument)) ?? null) as Result };
    } catch (error) {
      context.events.emit('error', error);
      return { error: classifyFailure(error) };
    }
  };
}
