import type { Session } from '@inhopp/contract/sessions';
import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '@/components/common';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';

export interface SessionSheetProps {
  session: Session;
  onClose: () => void;
}

/** A sheet that says which session it is about. */
export function SessionSheet({
  session,
  ...sheet
}: SessionSheetProps & ComponentProps<typeof Sheet>): ReactElement {
  const { summary } = useSessionWords()(session);
  return <Sheet {...sheet} subtitle={summary} />;
}
