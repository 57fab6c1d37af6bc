import { colors, hues, sizes, spacing, textStyles } from '@/theme';

export const notesHeight = {
  least: sizes.field * 2,
  phone: sizes.field * 3,
  most: sizes.field * 6,
};

/** Both platforms' editors are web pages, so both are styled with this. */
export const notesCss = `
  .ProseMirror {
    box-sizing: border-box;
    padding: ${spacing.list}px;
    font-family: ${textStyles.input.fontFamily}, system-ui, sans-serif;
    font-size: ${textStyles.input.fontSize}px;
    line-height: ${textStyles.lead.lineHeight}px;
    color: ${colors.text};
    outline: none;
  }
  .ProseMirror p { margin: 0 0 ${spacing.xxs}px; }
  .ProseMirror ul, .ProseMirror ol { margin: 0; padding-left: ${spacing.lg}px; }
  .ProseMirror a { color: ${hues.blue.fill}; }
  .ProseMirror p.is-editor-empty:first-child::before {
    content: attr(data-placeholder);
    float: left;
    height: 0;
    color: ${colors.muted};
    pointer-events: none;
  }`;
