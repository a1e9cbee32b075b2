import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** A large value. A trailing word, such as "PM" or "bpm", is set smaller so that a tile fits it. */
export function Figure({ text }: { text: string }): ReactElement {
  const unit = / [A-Za-z]+$/.exec(text)?.[0] ?? '';
  return (
    <AppText variant="tileFigure">
      {text.slice(0, text.length - unit.length)}
      <AppText variant="unit">{unit}</AppText>
    </AppText>
  );
}
