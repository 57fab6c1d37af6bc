import type { Session } from '@inhopp/contract/sessions';
import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '@/components/common';
import { useSessionWords } from '@/hooks/useSessionWords';
import { dotted } from '@/utils/dotted';

export interface SessionSheetProps {
  session: Session;
  onClose: () => void;
}

/** A sheet that says which session it is about. */
export function SessionSheet({
  session,
  ...sheet
}: SessionSheetProps & ComponentProps<typeof Sheet>): ReactElement {
  const { concept, when, gymName } = useSessionWords()(session);
  return <Sheet {...sheet} subtitle={dotted(concept.name, when, gymName)} />;
}
