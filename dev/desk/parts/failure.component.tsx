import type { ReactNode } from 'react';

export function Failure({ text }: { text: string | undefined }): ReactNode {
  return (
    text && (
      <p role="alert" className="failure">
        {text}
      </p>
    )
  );
}
