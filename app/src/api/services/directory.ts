import type { Directory } from '@inhopp/contract/directory';
import { request } from '../client';

export const directoryApi = {
  read: (): Promise<Directory> => request('GET /directory'),
};
