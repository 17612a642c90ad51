import { useState } from 'react';

/** `[width, onLayout]` of a view; 0 until it is measured. */
export function useRoom() {
  const [width, setWidth] = useState(0);
  // A screen under another measures as nothing in a browser, and must keep its drawing.
  return [width, ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)];
}
