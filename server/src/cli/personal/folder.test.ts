import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { lockDemoFolder } from '../demo/folder';
import { Shutdown } from '../shutdown';
import { lockPersonalFolder, storeIn } from './folder';
import { openPersonal } from './open';
import { runTask } from './tasks';

let folder: string;
beforeEach(() => {
  vi.stubEnv('DATABASE_URL', '');
  folder = fs.mkdtempSync(join(tmpdir(), 'csf-folder-'));
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

const modeOf = (path: string) => fs.statSync(path).mode & 0o777;
const open = () => openPersonal(storeIn(folder), new Shutdown());

test('a claim holds while its port answers, and not once another program has its process id', async () => {
  const holder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const claim = join(folder, `in-use.${process.ppid}.${holder.address().port}`);
  fs.writeFileSync(claim, '');
  await expect(lockPersonalFolder(folder)).rejects.toThrow(`in use by process ${process.ppid}`);

  await once(holder.close(), 'close');
  await lockPersonalFolder(folder);
  expect(fs.existsSync(claim)).toBe(false);
});

test('the holder works only for someone who can read its claim', async () => {
  (await lockPersonalFolder(folder)).answerWith(async () => 'done');
  const claim = fs.readdirSync(folder).find((name) => name.startsWith('in-use.'));
  const ask = (secret: string) =>
    fetch(`http://127.0.0.1:${claim.split('.')[2]}/`, {
      method: 'POST',
      headers: { authorization: `Bearer ${secret}` },
    });
  expect((await ask('guess')).status).toBe(403);
  expect(await (await ask(fs.readFileSync(join(folder, claim), 'utf8'))).text()).toBe('done');
});

test("neither command opens the other's folder", async () => {
  fs.mkdirSync(join(folder, 'demo/database'), { recursive: true });
  await expect(lockPersonalFolder(join(folder, 'demo'))).rejects.toThrow("a demo's fictional");
  fs.mkdirSync(storeIn(folder));
  for (const path of [folder, storeIn(folder)])
    await expect(lockDemoFolder(path)).rejects.toThrow("a person's own data");
});

test('a folder of its own is closed to others, and a shared one is left as it is', async () => {
  fs.chmodSync(folder, 0o755);
  fs.writeFileSync(join(folder, 'notes.txt'), '');
  await lockPersonalFolder(folder);
  expect(modeOf(folder)).toBe(0o755);
  fs.rmSync(join(folder, 'notes.txt'));
  await lockPersonalFolder(folder);
  expect(modeOf(folder)).toBe(0o700);
});

test('a missing or damaged key is named, and never replaced', async () => {
  fs.mkdirSync(join(storeIn(folder), 'database'), { recursive: true });
  await expect(open()).rejects.toThrow('master.key is missing');
  fs.writeFileSync(join(storeIn(folder), 'master.key'), 'cut short');
  await expect(open()).rejects.toThrow('master.key is damaged');
});

test('a database that has lost a file is not made anew over what is left', async () => {
  fs.mkdirSync(join(storeIn(folder), 'database'), { recursive: true });
  fs.writeFileSync(join(storeIn(folder), 'master.key'), Buffer.alloc(32).toString('base64'));
  await expect(open()).rejects.toThrow('PG_VERSION file is missing');
});

test('a stray DATABASE_URL does not hide what is in the folder', async () => {
  fs.mkdirSync(join(storeIn(folder), 'database'), { recursive: true });
  vi.stubEnv('DATABASE_URL', 'postgres://unused');
  await expect(open()).rejects.toThrow('DATABASE_URL is set');
});

test('a backup of the wrong folder is refused, not made empty', async () => {
  const backup = runTask(folder, { name: 'backup', file: join(folder, 'backup.zip') });
  await expect(backup).rejects.toThrow('holds no personal data');
  expect(fs.readdirSync(folder)).toEqual([]);
});
