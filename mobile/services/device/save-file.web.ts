/** Some browsers read the address only once their "save as" question has been answered. */
const ADDRESS_LIFE_MS = 60_000;

export async function saveFile(name: string, type: string, bytes: Uint8Array): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  return true;
}
