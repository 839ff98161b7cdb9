/** FlashList props. Scroll anchoring is off, because it would hide a row added at the top. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 24 },
  indicatorStyle: 'white',
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;
