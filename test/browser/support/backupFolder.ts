/** Writes a file in the folder that `offerFolder` gives, as a sync app would. */
export const putFile = (page, ...nameAndText) =>
  page.evaluate(async ([name, text]) => {
    // A file system's clock is coarse.
    await new Promise(resolve => setTimeout(resolve, 20));
    const folder = await window.showDirectoryPicker();
    const file = await folder.getFileHandle(name, { create: true });
    await new Blob([text]).stream().pipeTo(await file.createWritable());
  }, nameAndText);

export const putSnapshot = (page, id, journal) =>
  putFile(page, `huefelt-backup-${id}.json`, JSON.stringify(journal));

/** Reopens the app without permission for the folder, as a browser does at its next start. */
export async function lapseAccess(page) {
  await page.addInitScript(() => {
    let access = 'prompt';
    FileSystemHandle.prototype.queryPermission = async () => access;
    FileSystemHandle.prototype.requestPermission = async () =>
      (access = 'granted');
  });
  await page.goto('/');
}
