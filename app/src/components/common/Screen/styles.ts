import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  centred: { width: '100%', alignSelf: 'center' },
  gutters: { paddingHorizontal: spacing.md },
  whiteHeader: {
    backgroundColor: colors.surface,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.border,
  },
  ownHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  titleBar: { minHeight: sizes.header, paddingVertical: spacing.xs },
  actions: { maxWidth: '50%' },
  // A tab's title is one short word, so there the actions give way.
  tabTitle: { flexGrow: 1, paddingRight: spacing.xs },
  tabActions: { flexShrink: 1 },
  back: { marginLeft: -spacing.list },
  belowHeader: { gap: spacing.sm, paddingBottom: spacing.list },
  body: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.list, padding: spacing.md },
  clearOfFab: { paddingBottom: sizes.fab + spacing.xl },
  fabLayer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fab: { alignItems: 'flex-end', padding: spacing.md, pointerEvents: 'box-none' },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.list },
});
