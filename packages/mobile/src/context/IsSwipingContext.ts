import { createContext } from 'react';

/** True inside a row that is being swiped, where a release is not a press. */
export const IsSwipingContext = createContext(false);
