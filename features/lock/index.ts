import type { ReactNode } from 'react';

export const LockGate = ({ children }: { children: ReactNode }): ReactNode => children;
