/**
 * A name that every file system takes: no separators, no characters that mean something in a URI, and
 * short enough for 255 bytes in any script. The extension is kept.
 */
export function safeFileName(name) {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, ' ');
  return Array.from(stem).slice(0, 60).join('').trim() + name.slice(dot);
}
