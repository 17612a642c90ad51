import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { A4 } from '../constants/paper.js';
import { offerFile, outgoingFile } from './files.js';

async function makePdf({ name, html, landscape }) {
  const { margin } = A4;
  // The sides are swapped here because Android compares the `orientation` option by identity, and misses it.
  const [width, height] = landscape ? [A4.height, A4.width] : [A4.width, A4.height];
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, Android from the page's stylesheet.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's font size.
    textZoom: 100,
  });
  const named = outgoingFile(`${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named;
}

/** Shows a `printedPage` in the system's print preview. */
export async function previewPdf(page) {
  const { uri } = await makePdf(page);
  try {
    await printAsync({ uri });
  } catch (error) {
    // This is how iOS says that the preview was closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Opens the share sheet with a `printedPage` as an A4 PDF. A browser offers to print or save it. */
export async function sharePdf(page) {
  await offerFile(await makePdf(page), 'application/pdf');
}
