import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** A large value. A trailing word, such as "PM" or "bpm", is set smaller so that a tile fits it. */
export function Figure({ text }: { text: string }): ReactElement {
  const unit = / [A-Za-z]+$/.exec(text)?.[0] ?? '';
  return (
    <AppText variant="figure" className="text-[20px] leading-8 min-[360px]:text-[25px]">
      {text.slice(0, text.length - unit.length)}
      <AppText variant="strong" className="text-sm leading-8 tracking-normal">
        {unit}
      </AppText>
    </AppText>
  );
}
