import { backedUp, launch, wait } from './support';

/** Gives an app every occasion to write. */
export async function tempt({
  turn,
  log,
  backup,
  appActivity,
  network,
  relaunch,
}) {
  await turn(true);
  await log('new');
  await wait(30_000);
  await backup.backUpNow();
  appActivity.moveTo('background');
  network.setOnline(true);
  await wait();
  const app = await relaunch();
  await wait(30_000);
  return app;
}

/** A second device with one entry, "new", that has found the first's snapshot. */
export async function twoDevices() {
  const old = await backedUp();
  return { old, ...(await tempt(await launch({ cloud: old.cloud }))) };
}
