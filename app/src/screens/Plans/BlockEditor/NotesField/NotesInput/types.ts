import type { ReactNode } from 'react';

export type NotesFormat = 'bold' | 'italic' | 'bulletList' | 'orderedList';

/** What a toolbar needs of either platform's editor. */
export interface NotesControls {
  focused: boolean;
  active: Record<NotesFormat, boolean>;
  toggle: Record<NotesFormat, () => void>;
  hasSelection: boolean;
  /** The address of the link at the cursor. */
  link: string | undefined;
  /** An empty address removes the link. */
  setLink: (address: string) => void;
}

export interface NotesInputProps {
  /** Read once: from then on the editor holds the text. */
  initialHtml: string;
  label: string;
  placeholder: string;
  onChange: (html: string) => void;
  /** The keyboard has come up for the editor, which a phone does not scroll into view by itself. */
  onCovered: () => void;
  /** Sets the writing surface in its frame. */
  children: (surface: ReactNode, controls: NotesControls) => ReactNode;
}
