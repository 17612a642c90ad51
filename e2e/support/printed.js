import { extractText } from 'unpdf';
import { button } from './jobs.js';

/**
 * Runs `action`, and gives `{title, html, text}` of the page that the app then sent to the browser's
 * print dialog. `title` is the PDF's file name, and `text` its words with single spaces between them.
 */
export async function printedBy(page, action) {
  const capture = await page.evaluateHandle(() => ({
    printed: new Promise((resolve) => {
      // Listening on the way down runs before the app's own load handler, which prints.
      const replacePrint = ({ target }) => {
        if (target.tagName !== 'IFRAME') return;
        document.removeEventListener('load', replacePrint, true);
        const { title, body, documentElement } = target.contentDocument;
        const words = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
        let text = '';
        while (words.nextNode()) text += ` ${words.currentNode.data}`;
        const html = `<!doctype html>${documentElement.outerHTML}`;
        target.contentWindow.print = () => resolve({ title, html, text: text.replace(/\s+/g, ' ').trim() });
      };
      document.addEventListener('load', replacePrint, true);
    }),
  }));
  await action();
  return capture.evaluate(({ printed }) => printed);
}

export const printedOn = (page, buttonName) => printedBy(page, () => button(page, buttonName).click());

/** Prints HTML to a PDF at `path` with Chromium, and gives the text of each page, read back from the file. */
export async function pdfPages(browser, html, path) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((words) => words.replace(/\s+/g, ' '));
}
