import { createContext } from 'react';

/** Around a form's fields, with what Enter does in a browser. A field's own handler comes first. */
export const SubmitOnEnter = createContext<(() => void) | undefined>(undefined);
