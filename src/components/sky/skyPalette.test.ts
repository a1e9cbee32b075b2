import { getSky } from './skyPalette';

/** The WCAG contrast ratio of white on `color`. */
function getContrastWithWhite(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

// A blend of two colours is never brighter than the brighter one, so the stops bound every pixel.
test.each([...Array(24).keys()])('white text has a contrast of 4.5 at hour %i', (hour) => {
  const { top, bottom, glow } = getSky(hour * 60);
  expect(Math.min(...[top, bottom, glow].map(getContrastWithWhite))).toBeGreaterThanOrEqual(4.5);
});
