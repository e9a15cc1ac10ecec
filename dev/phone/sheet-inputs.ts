import { TextInput } from 'react-native';

/** Gives the bottom sheet two things that it expects of a text input and a browser lacks. */
export function supportSheetInputs(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () =>
      document.querySelector('input:focus, textarea:focus'),
  });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }
}
