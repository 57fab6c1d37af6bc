import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

export const AboveSheets = ({ children }: { children: ReactNode }): ReactNode =>
  createPortal(children, document.body);

export const TopOfLayer = (): ReactNode => null;
