import { safeFileName } from './fileName.js';

// The browser reads the file after the click returns, and may first ask where to save it.
const KEEP_MS = 60_000;

export async function shareFile({ name, type, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
