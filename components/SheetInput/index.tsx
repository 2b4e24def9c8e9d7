import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput, type TextInputProps } from 'react-native';

/** Plain focus would scroll the page to a field that is still sliding in, and leave the sheet out of place. */
const focusInPlace = (input: unknown) => (input as HTMLElement | null)?.focus({ preventScroll: true });

/** A sheet's text field, focused at once. The library's own keeps the sheet above the keyboard, but throws in a browser. */
function SheetInput(props: TextInputProps) {
  return Platform.OS === 'web' ? (
    <TextInput ref={focusInPlace} {...props} />
  ) : (
    <BottomSheetTextInput autoFocus {...props} />
  );
}

export default SheetInput;
