/** Undoes what source code, config files, keyboards and web pages do to text on its way to the clipboard. */
export function asPlainText(pasted: string): string {
  return pasted
    .replace(/\\{1,4}[nrt]/g, '\n')
    .replace(/["']\s*\+\s*["']/g, '')
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}
