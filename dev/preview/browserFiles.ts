export const PRINT_FRAME_ID = 'print-frame';

/** Stands in for the document picker. */
export function chooseFileBytes(): Promise<Uint8Array | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', async () => {
      const file = input.files?.[0];
      resolve(file ? new Uint8Array(await file.arrayBuffer()) : null);
    });
    input.click();
  });
}

/** Stands in for the share sheet. */
export function shareFile(fileName: string, pieces: string[]): void {
  if (fileName.endsWith('.pdf')) printHtml(pieces.join(''));
  else downloadFile(fileName, pieces);
}

function downloadFile(fileName: string, pieces: string[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces));
  link.download = fileName;
  link.click();
}

/** Stands in for expo-print: the browser's print dialog can save the PDF. */
function printHtml(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
