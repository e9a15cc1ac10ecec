import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStack } from '../hooks/use-stack.hook';
import { ConfirmSheet } from './confirm-sheet.component';

interface Props {
  unsaved: boolean;
  /** Tried first. When it succeeds, the screen closes with no question. */
  save?(): Promise<boolean>;
}

/** Asks before a screen closes on typed text. */
export function LeaveGuard({ unsaved, save }: Props): ReactNode {
  const { dispatch } = useStack();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, async ({ data }) => {
    if (await save?.()) dispatch(data.action);
    else setHeldExit(data.action);
  });

  return (
    heldExit && (
      <ConfirmSheet
        title="Leave without saving?"
        text="What you typed here has not been saved."
        confirm={{
          label: 'Leave',
          look: 'danger',
          onPress: () => dispatch(heldExit),
        }}
        cancelLabel="Keep editing"
        onClose={() => setHeldExit(null)}
      />
    )
  );
}
