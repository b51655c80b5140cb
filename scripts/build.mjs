import { ensureWebBuild } from './lib/webBuild.mjs';

ensureWebBuild();
