/** Replaces the space inside "7h 05m" and "11:00 PM" by one at which a line cannot break. */
export function keepFiguresTogether(text: string): string {
  return text.replace(/(\dh) (\d\dm)/g, '$1\u00A0$2').replace(/(:\d\d) ([AP]M)/g, '$1\u00A0$2');
}
