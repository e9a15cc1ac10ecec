import type { ReactNode } from 'react';
import { Text } from '../../../shared/components';
import type { TypeName } from '../../../shared/theme';

/** An amount cannot wrap, so a long one is set smaller, to fit the narrowest phone. */
function typeFor({ length }: string): TypeName {
  if (length <= 9) return 'display';
  return length <= 12 ? 'title' : 'heading';
}

export function LargeAmount({ text }: { text: string }): ReactNode {
  return (
    <Text type={typeFor(text)} centered numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}
