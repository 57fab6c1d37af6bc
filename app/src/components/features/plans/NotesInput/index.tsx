import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
  useKeyboard,
} from '@10play/tentap-editor';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { linkOptions, notesCss, notesHeight } from './setup';
import type { NotesInputProps } from './types';

/** The phone's editor: tentap, in a web view. It knows only the formats that notes allow. */
export function NotesInput({
  initialHtml,
  label,
  placeholder,
  onChange,
  onCovered,
  children,
}: NotesInputProps): ReactNode {
  const [setup] = useState(() => ({
    initialContent: initialHtml,
    bridgeExtensions: [
      CoreBridge.configureCSS(notesCss),
      BoldBridge,
      ItalicBridge,
      BulletListBridge,
      OrderedListBridge,
      HardBreakBridge,
      HistoryBridge,
      LinkBridge.configureExtension(linkOptions),
      PlaceholderBridge.configureExtension({ placeholder }),
    ],
  }));
  const editor = useEditorBridge({
    ...setup,
    onChange: () => void editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);

  const covered = useKeyboard().isKeyboardUp && state.isFocused;
  const reportCovered = useEffectEvent(onCovered);
  useEffect(() => {
    if (covered) reportCovered();
  }, [covered]);

  return children(
    <View style={{ height: notesHeight.phone }}>
      <RichText editor={editor} aria-label={label} nestedScrollEnabled />
    </View>,
    {
      focused: state.isFocused,
      active: {
        bold: state.isBoldActive,
        italic: state.isItalicActive,
        bulletList: state.isBulletListActive,
        orderedList: state.isOrderedListActive,
      },
      toggle: {
        bold: editor.toggleBold,
        italic: editor.toggleItalic,
        bulletList: editor.toggleBulletList,
        orderedList: editor.toggleOrderedList,
      },
      hasSelection: state.canSetLink,
      link: state.activeLink,
      setLink: editor.setLink,
    },
  );
}
