import type { CreateStatementRequest, Statement } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCreateStatementMutation(): ApiMutation<Statement, CreateStatementRequest> {
  return useApiMutation({ sendRequest: (client, body) => client.post('/statements', { body }) });
}
