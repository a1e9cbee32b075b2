/** A stretch of text in one weight. */
export interface TextRun {
  text: string;
  isBold: boolean;
}

const BOLD_MARK = '*';

/** Marks a key figure for `parseRuns`. */
export function markBold(text: string): string {
  return `${BOLD_MARK}${text}${BOLD_MARK}`;
}

/** `markedText` must hold no text of the user's, in which an asterisk would be read as a mark. */
export function parseRuns(markedText: string): TextRun[] {
  return markedText.split(BOLD_MARK).map((text, index) => ({ text, isBold: index % 2 === 1 }));
}

export function joinRuns(runs: readonly TextRun[]): string {
  return runs.map(({ text }) => text).join('');
}
