import { memo, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Keeps the children of the last open render during a closing animation, when the caller has
 * already cleared the state that they came from.
 */
export const RetainedContent = memo(
  function RetainedContent({ children }: PropsWithChildren<{ isOpen: boolean }>): ReactNode {
    return children;
  },
  (_, nextProps) => !nextProps.isOpen,
);
