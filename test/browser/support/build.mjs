import { ensureWebBuild } from '../../../scripts/lib/webBuild.mjs';

export default function buildRelease() {
  ensureWebBuild();
}
