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
  /** The last line is not the conversation's last, so the list must not follow what is added. */
  hasLater: boolean;
  onNearStart: () => void;
  onNearEnd: () => void;
  /** Gets the last line in view, as often as anything changes. */
  onSeen: (line: ChatLine) => void;
  onAtEndChange: (atEnd: boolean) => void;
}
