// A phone's own navigation hides a covered screen, and minds the focus.
export { Fragment as Coverable } from 'react';
