export interface Position {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns SVG path data for `rectangles`, with corner radii of at most `maxRadius`. */
export function createRectanglesPath(rectangles: readonly Rectangle[], maxRadius: number): string {
  return rectangles
    .map(({ left, top, width, height }) => {
      const radius = round(Math.min(maxRadius, width / 2, height / 2));
      const innerWidth = round(width - 2 * radius);
      const innerHeight = round(height - 2 * radius);
      const arc = `a${radius} ${radius} 0 0 1`;
      return [
        `M${round(left + radius)} ${round(top)}`,
        `h${innerWidth}${arc} ${radius} ${radius}`,
        `v${innerHeight}${arc} ${-radius} ${radius}`,
        `h${-innerWidth}${arc} ${-radius} ${-radius}`,
        `v${-innerHeight}${arc} ${radius} ${-radius}z`,
      ].join('');
    })
    .join('');
}

/** Returns SVG path data through `positions`. The short last step lets a round cap draw one alone. */
export function createPolylinePath(positions: readonly Position[]): string {
  return `M${positions.map(({ x, y }) => `${round(x)} ${round(y)}`).join('L')}h0.01`;
}

function round(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}
