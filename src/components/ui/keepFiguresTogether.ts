/** Replaces the space in "7h 05m", "40 minutes" and "11:00 PM" by one at which a line cannot break. */
export function keepFiguresTogether(text: string): string {
  return text.replace(/(\dh?) (\d\dm|minutes?\b|bpm|[AP]M\b)/g, '$1\u00A0$2');
}
