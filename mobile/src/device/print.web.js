const FRAME_ID = 'printed-page';

export async function previewPdf({ name, html }) {
  // Some browsers return from print() with the dialog still open, so a frame stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  frame.sandbox = 'allow-same-origin allow-modals';
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0, visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // "Save as PDF" takes its file name from the frame's title in some browsers and the tab's in others.
  const tabTitle = document.title;
  document.title = name;
  frame.contentWindow.print();
  document.title = tabTitle;
}

export const sharePdf = previewPdf;
