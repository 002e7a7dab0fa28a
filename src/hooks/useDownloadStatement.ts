import { openURL } from 'expo-linking';

import { showErrorToast } from '@/api/errorMessages';
import { useCreateStatementMutation } from '@/api/statements';
import type { CreateStatementRequest } from '@/api/types';

interface StatementDownload {
  downloadStatement: () => void;
  isPending: boolean;
}

/** Opens a statement's URL in the system browser, whose download manager saves the file. */
export function useDownloadStatement(request: CreateStatementRequest): StatementDownload {
  const { mutateAsync: createStatement, isPending } = useCreateStatementMutation();

  function downloadStatement(): void {
    createStatement(request)
      .then(({ url }) => openURL(url))
      .catch(showErrorToast);
  }

  return { downloadStatement, isPending };
}
