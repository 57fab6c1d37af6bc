import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  editorHtml,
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
import { linkOptions, pasteScript, withoutRules, withSpacesKept } from './asTyped';
import { notesCss, notesHeight } from './setup';
import type { NotesInputProps } from './types';

const formats = [
  BoldBridge,
  ItalicBridge,
  BulletListBridge,
  OrderedListBridge,
  LinkBridge.configureExtension(linkOptions),
];

/**
 * tentap injects these names too, but Android may run the page first. The page then expects every
 * format, fails on the first that is missing, and tells the toolbar nothing.
 */
function pageWith(bridges: { name: string }[]): string {
  const names = JSON.stringify(bridges.map(({ name }) => name));
  return editorHtml.replace(
    '<head>',
    () => `<head><script>whiteListBridgeExtensions = ${names};${pasteScript}</script>`,
  );
}

/** The phone's editor: tentap, in a web view. It knows only the formats that notes allow. */
export function NotesInput({
  initialHtml,
  label,
  placeholder,
  onChange,
  onCovered,
  children,
}: NotesInputProps): ReactNode {
  const [setup] = useState(() => {
    const bridgeExtensions = [
      CoreBridge.configureCSS(notesCss),
      ...formats.map((format) => format.extendExtension(withoutRules)),
      HardBreakBridge,
      HistoryBridge,
      PlaceholderBridge.configureExtension({ placeholder }),
    ];
    return {
      initialContent: withSpacesKept(initialHtml),
      bridgeExtensions,
      customSource: pageWith(bridgeExtensions),
    };
  });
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
