import { notifications } from '@mantine/notifications';
import {
  QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type ApiError } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** A request fails at once when offline, so that nothing is sent later behind someone's back. */
export function createQueryClient(): QueryClient {
  const failFast = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: failFast, mutations: failFast } });
}

export function useGet<Reply>(
  path: string,
  options: Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Reply> {
  return useQuery({ queryKey: [path], queryFn: () => api.get<Reply>(path), ...options });
}

export interface Action<Input, Reply> {
  send(input: Input): Promise<Reply>;
  /** Shown as a toast. */
  success?: string;
  onDone?(reply: Reply): unknown;
  /** Without this, a refusal is shown as a toast. */
  onRefused?(error: ApiError): unknown;
}

function toastRefusal({ message }: ApiError): void {
  notifications.show({ color: 'urgent', message });
}

/** A change on the server. Whatever the page has fetched is fetched again before it counts as done. */
export function useAction<Input = void, Reply = unknown>({
  send,
  success,
  onDone,
  onRefused = toastRefusal,
}: Action<Input, Reply>): UseMutationResult<Reply, ApiError, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: send,
    onError: onRefused,
    async onSuccess(reply) {
      await queries.invalidateQueries();
      if (success) notifications.show({ message: success });
      await onDone?.(reply);
    },
  });
}
