import type { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input that a `Field` renders. Only a sheet's own input lifts it above the keyboard. */
export const TextInputContext = createContext<{
  Input: typeof TextInput | typeof BottomSheetTextInput;
}>({ Input: TextInput });
