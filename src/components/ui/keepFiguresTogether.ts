const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*';
const FIGURE = new RegExp(
  `\\dh? (?:\\d\\dm|(?:minute|night)s?\\b|bpm|[AP]M\\b|${MONTH}\\b)|\\b${MONTH} \\d`,
  'g',
);

/** Replaces the space in "7h 05m", "11:00 PM" and "Jan 10" by one at which a line cannot break. */
export function keepFiguresTogether(text: string): string {
  return text.replace(FIGURE, (figure) => figure.replace(' ', '\u00A0'));
}
