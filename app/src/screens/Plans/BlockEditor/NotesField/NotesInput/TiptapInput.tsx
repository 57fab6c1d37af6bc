import { flattenTables } from '@inhopp/contract/flattenTables';
import { Placeholder } from '@tiptap/extensions';
import type { EditorProps } from '@tiptap/pm/view';
import {
  type ChainedCommands,
  type Editor,
  EditorContent,
  useEditor,
  useEditorState,
} from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type ReactNode, useMemo, useState } from 'react';
import { useLateReport } from '@/hooks/forms/useLateReport';
import { fonts } from '@/theme';
import { keepEmptyLines, linkOptions } from './asTyped';
import { notesCss, notesHeight } from './setup';
import type { NotesControls, NotesInputProps } from './types';

const allowedFormats = StarterKit.configure({
  link: linkOptions,
  blockquote: false,
  code: false,
  codeBlock: false,
  heading: false,
  horizontalRule: false,
  strike: false,
  trailingNode: false,
  underline: false,
});

// The list round the editor turns selection off, and Safari then allows no typing.
const css = `${notesCss}
  .ProseMirror {
    min-height: ${notesHeight.least}px;
    max-height: ${notesHeight.most}px;
    overflow-y: auto;
    -webkit-user-select: text;
    user-select: text;
  }
  .ProseMirror strong { font-family: ${fonts.bold}; font-weight: normal; }`;

function commandsOf(editor: Editor): Pick<NotesControls, 'toggle' | 'setLink'> {
  const command = (): ChainedCommands => editor.chain().focus();
  return {
    toggle: {
      bold: () => command().toggleBold().run(),
      italic: () => command().toggleItalic().run(),
      bulletList: () => command().toggleBulletList().run(),
      orderedList: () => command().toggleOrderedList().run(),
    },
    setLink(href) {
      const wholeLink = command().extendMarkRange('link');
      (href ? wholeLink.setLink({ href }) : wholeLink.unsetLink()).run();
    },
  };
}

/** The browser has already scrolled to a typed letter, and ProseMirror would measure every ancestor. */
function scrollOnlyUntyped(): EditorProps {
  let typed = false;
  return {
    handleTextInput() {
      typed = true;
      queueMicrotask(() => (typed = false));
    },
    handleScrollToSelection: () => typed,
  };
}

/** The browser's editor. */
export function TiptapInput({
  initialHtml,
  label,
  placeholder,
  onChange,
  children,
}: NotesInputProps): ReactNode {
  const [setup] = useState(() => ({
    content: initialHtml,
    extensions: [allowedFormats, Placeholder.configure({ placeholder })],
    enableInputRules: false,
    enablePasteRules: false,
    parseOptions: { preserveWhitespace: true },
    editorProps: {
      ...scrollOnlyUntyped(),
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      transformPastedText: keepEmptyLines,
      transformPastedHTML: flattenTables,
    },
  }));
  const report = useLateReport((written: Editor) => {
    if (!written.isDestroyed) onChange(written.getHTML());
  });
  const editor = useEditor({
    ...setup,
    onUpdate: (update) => report.soon(update.editor),
    onBlur: report.now,
  });

  const state = useEditorState({
    editor,
    selector: ({ editor: now }) => ({
      focused: now.isFocused,
      active: {
        bold: now.isActive('bold'),
        italic: now.isActive('italic'),
        bulletList: now.isActive('bulletList'),
        orderedList: now.isActive('orderedList'),
      },
      hasSelection: !now.state.selection.empty,
      link: now.getAttributes('link').href as string | undefined,
    }),
  });
  const commands = useMemo(() => commandsOf(editor), [editor]);

  return children(
    <>
      <style href="notes" precedence="default">
        {css}
      </style>
      <EditorContent editor={editor} />
    </>,
    { ...state, ...commands },
  );
}
