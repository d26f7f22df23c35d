import {useMutation} from '@tanstack/react-query';

import type {Schemas} from '../api/client';
import {usePlatform} from '../platform/PlatformContext';
import {useApiErrors} from '../services/useApiErrors';
import {useToast} from './Toast';

const mimeTypesByExtension: Record<string, string> = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function getMimeType(fileName: string): string {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1);
  return mimeTypesByExtension[extension] ?? 'application/octet-stream';
}

/**
 * Returns a mutation that fetches a download link and opens the share sheet
 * with its file. A failure is shown as a toast. A null link shares nothing.
 */
export function useShareDownload<Input = void>(
  fetchLink: (input: Input) => Promise<Schemas['DownloadLink'] | null>,
) {
  const {sharing} = usePlatform();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();

  return useMutation({
    mutationFn: async (input: Input) => {
      const link = await fetchLink(input);
      if (link) {
        const {url, file_name: fileName} = link;
        await sharing.shareFile({
          url,
          fileName,
          mimeType: getMimeType(fileName),
        });
      }
    },
    onError: error =>
      showToast({message: getErrorMessage(error), tone: 'warning'}),
  });
}
