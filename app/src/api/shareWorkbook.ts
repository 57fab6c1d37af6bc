import type { CallKey, Calls, QueryOf } from '@inhopp/contract/calls';
import { workbookType } from '@inhopp/contract/mediaTypes';
import axios from 'axios';
import { serverAddress } from '@/services/serverAddress';
import { shareDownload } from '@/services/shareFile';
import { currentToken } from '@/services/token';
import { request } from './client';
import { RequestError } from './requestError';

type WorkbookCall = {
  [K in CallKey]: Calls[K] extends { download: typeof workbookType } ? K : never;
}[CallKey];

/** Downloads a workbook, and on a phone shares it. Rejects with a RequestError. */
export async function shareWorkbook<K extends WorkbookCall>(
  call: K,
  query: QueryOf<K>,
  fileName: string,
): Promise<void> {
  const path = (call as string).replace('GET ', '');
  try {
    await shareDownload(fileName, workbookType, {
      url: axios.getUri({ url: `${serverAddress()}${path}`, params: query }),
      headers: { Authorization: `Bearer ${currentToken()}` },
    });
  } catch {
    // A phone's download does not say why it was refused, so the client asks for the reason.
    await (request as (call: K, options: object) => Promise<unknown>)(call, { query });
    throw new RequestError('not_saved');
  }
}
