/** FlashList props for the workflow screens. A row added at the top must come into view. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 24 },
  indicatorStyle: 'white',
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;
