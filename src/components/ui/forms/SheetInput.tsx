import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Input, type InputProps } from 'heroui-native/input';
import type { ReactElement } from 'react';

/** HeroUI's input inside a bottom sheet, which moves above the keyboard only for a known target. */
export function SheetInput({ onFocus, onBlur, ...props }: InputProps): ReactElement {
  const { animatedKeyboardState } = useBottomSheetInternal();
  return (
    <Input
      {...props}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        animatedKeyboardState.set({ ...animatedKeyboardState.get(), target });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        const state = animatedKeyboardState.get();
        if (state.target === event.nativeEvent.target) {
          animatedKeyboardState.set({ ...state, target: undefined });
        }
        onBlur?.(event);
      }}
    />
  );
}
