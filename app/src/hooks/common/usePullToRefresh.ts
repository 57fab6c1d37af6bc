import { useAction } from '@/hooks/forms/useAction';

/** Props for a list. Only a pull shows the spinner, and not a refresh in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: (() => void) | undefined;
} {
  const { busy, run } = useAction(async () => refresh?.(), { worksOffline: true });
  return { refreshing: busy, onRefresh: refresh && run };
}
