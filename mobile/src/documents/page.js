import { formatPhone } from '@bilty/domain/phone.js';
import { html } from './markup.js';
import { pageStyles } from './pageStyles.js';
import { joined } from './parts.js';

const letterhead = ({ business, logo, title, number, subtitle, mark }, copy) => html`
  <header class="letterhead">
    ${logo && html`<img src="${logo}" alt="Logo" />`}
    <div class="issuer">
      <strong>${business.name}</strong>
      <div>${business.address}</div>
      <div>
        ${joined([`Phone ${formatPhone(business.phone)}`, business.gstin && `GSTIN ${business.gstin}`])}
      </div>
    </div>
    <div class="heading">
      <h1>${title}</h1>
      <div class="number">${number}</div>
      <div class="muted">${joined([subtitle, copy])}</div>
      ${mark && html`<div class="mark">${mark}</div>`}
    </div>
  </header>
`;

// A table's head is what a print engine repeats on each page, so the letterhead sits in one.
const sheet = (page, copy) => html`
  <table class="sheet" role="presentation">
    <thead>
      <tr>
        <td>${letterhead(page, copy)}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${page.body}</td>
      </tr>
    </tbody>
  </table>
`;

/**
 * The A4 frame of every PDF. Gives `{name, html, landscape}`, which device/print.js takes.
 *
 * `page` holds `business`, `title` and `body` (made with `html` and parts.js), and may hold `logo` (a data
 * URI), `number`, `subtitle`, `mark` ("DRAFT"), `copies` (a label for each repeat), `styles` (made with
 * `css`), `landscape` and `name`, the file's name without ".pdf", which is otherwise the number.
 */
export function printedPage(page) {
  const name = page.name ?? page.number ?? joined([page.title, page.mark], ' ');
  const source = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${name}</title>
        <style>
          ${[pageStyles(page), page.styles]}
        </style>
      </head>
      <body>
        ${page.mark && html`<div class="watermark" aria-hidden="true">${page.mark}</div>`}
        ${(page.copies ?? [null]).map((copy) => sheet(page, copy))}
      </body>
    </html>`;
  return { name, html: String(source), landscape: page.landscape };
}
