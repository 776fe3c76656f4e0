import type { ReactNode } from 'react';

export function ProGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
