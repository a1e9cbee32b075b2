import BottomSheet, { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { SheetInput } from './SheetInput';

/** Returns a function that reads the view tag for which the sheet rises above the keyboard. */
function renderSheetInput() {
  const receiveSheet = jest.fn();
  function SheetContent() {
    receiveSheet(useBottomSheetInternal());
    return <SheetInput accessibilityLabel="Note" />;
  }
  render(
    <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
      <BottomSheet>
        <SheetContent />
      </BottomSheet>
    </HeroUINativeProviderRaw>,
  );
  return () => receiveSheet.mock.lastCall[0].animatedKeyboardState.get().target;
}

function fireInputEvent(name: 'focus' | 'blur', target: number) {
  fireEvent(screen.getByLabelText('Note'), name, { nativeEvent: { target } });
}

test("becomes the sheet's keyboard target on focus", () => {
  const getTarget = renderSheetInput();
  fireInputEvent('focus', 7);
  expect(getTarget()).toBe(7);
});

test('clears its target on blur', () => {
  const getTarget = renderSheetInput();
  fireInputEvent('focus', 7);
  fireInputEvent('blur', 7);
  expect(getTarget()).toBeUndefined();
});

test('keeps the target of an input that took the focus first', () => {
  const getTarget = renderSheetInput();
  fireInputEvent('focus', 8);
  fireInputEvent('blur', 7);
  expect(getTarget()).toBe(8);
});
