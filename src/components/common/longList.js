/** FlatList settings for lists of any length: only about two screens each way are mounted. */
export const LONG_LIST = {
  initialNumToRender: 9,
  maxToRenderPerBatch: 8,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  // On Android, clipping takes the focus from a text field and blanks rows on a turning page.
  removeClippedSubviews: false,
};
