// A browser needs none of them, and starts sooner without their code.
export { Fragment as NativeProviders } from 'react';
