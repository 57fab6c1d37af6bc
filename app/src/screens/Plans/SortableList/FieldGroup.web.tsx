import type { ReactElement, ReactNode } from 'react';

const noBox = { display: 'contents' };

/**
 * At each letter, Chrome's autofill reads every field of the form, or of the page if there is no
 * form. With this method, Enter submits nothing.
 */
export const FieldGroup = ({ children }: { children: ReactNode }): ReactElement => (
  <form method="dialog" style={noBox}>
    {children}
  </form>
);
