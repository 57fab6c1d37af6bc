import type { ReactElement } from 'react';
import type { ChatLine } from '@/store/chat/rules';

export interface ScrollerHandle {
  toEnd: () => void;
}

export interface ScrollerProps {
  label: string;
  /** Oldest first. */
  lines: ChatLine[];
  renderLine: (line: ChatLine, previous: ChatLine | undefined) => ReactElement;
  /** Stands above the first line. */
  header: ReactElement;
  /** A line to bring to the top, whenever this changes. */
  revealId: string | undefined;
  onNearStart: () => void;
  onAtEndChange: (atEnd: boolean) => void;
}
