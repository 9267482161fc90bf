import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from '../services/classifyFailure';
import type { baseQuery } from './serviceApi';

interface QueryState<Result> {
  data?: Result;
  /** Unlike `data`, never the result for an earlier argument. */
  currentData?: Result;
  error?: Failure | Partial<Error>;
  isError: boolean;
  isLoading: boolean;
}

function selectQueryState<Result>({
  data,
  currentData,
  error,
  isError,
  isLoading,
}: QueryState<Result>): QueryState<Result> {
  return { data, currentData, error, isError, isLoading };
}

/**
 * A plain query hook renders at the start and the end of every reload, and a
 * sync reloads each mounted tab. The returned one renders when its result changes.
 */
export function withoutReloadRenders<Result, Argument>(
  useQuery: TypedUseQuery<Result, Argument, typeof baseQuery>,
): (argument: Argument) => QueryState<Result> & { refetch: () => unknown } {
  return function useQueryState(argument) {
    return useQuery(argument, { selectFromResult: selectQueryState<Result> });
  };
}
