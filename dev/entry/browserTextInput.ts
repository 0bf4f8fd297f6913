import { TextInput } from 'react-native';

/** Makes a text input inside a bottom sheet behave in the preview as it does on a phone. */
export function adaptTextInputToBrowser(): void {
  // The sheet calls this on blur, and react-native-web has only its predecessor.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // A browser scrolls to an autofocused field even while its sheet is still sliding in.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { preventScroll: true, ...options });
  };
}
