import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { type Damage, PromisedDisk } from '../../../testing/personal/power-cut';
import { openDatabaseIn } from '../folder/store';
import { Shutdown } from '../shutdown';
import { restoreBackup, writeBackup } from './backup';
import { lockPersonalFolder, storeIn } from './folder';
import { openPersonal } from './open';

vi.setConfig({ testTimeout: 600_000 });

const CREATE_ENTRIES = 'create table if not exists entries (id int primary key, body text)';
const BODY = 'repeat(md5(id::text), 30)';
const ROWS_A_WRITE = 40;

const scratch = fs.mkdtempSync(join(tmpdir(), 'csf-power-cut-'));
const disk = new PromisedDisk(join(scratch, 'disk'));
const folder = join(disk.root, 'data');
const backup = join(scratch, 'backup.zip');
const running = new Shutdown();
let personal;
let acknowledged = 0;

type Moment = (synced: fs.Stats) => boolean;
const nth =
  (count: number, matches: Moment = () => true): Moment =>
  (synced) =>
    matches(synced) && (count -= 1) === 0;
const syncOf =
  (path: string): Moment =>
  (synced) =>
    synced.ino === fs.statSync(path, { throwIfNoEntry: false })?.ino;

let beforeSync: ((synced: fs.Stats) => void) | undefined;
beforeAll(() => {
  // Each start below takes a lock, which listens for the exit.
  process.setMaxListeners(0);
  vi.stubEnv('DATABASE_URL', '');
  fs.mkdirSync(disk.root);
  vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    if (!beforeSync) return;
    beforeSync(fs.fstatSync(descriptor));
    disk.sync(descriptor);
  });
});
afterAll(() => {
  disk.close();
  fs.rmSync(scratch, { recursive: true });
});

async function start(at: string, shutdown: Shutdown) {
  await lockPersonalFolder(at);
  return openPersonal(storeIn(at), shutdown);
}

/** Cuts the power just before each chosen sync, and after the work, and starts on what is left. */
async function cutDuring(work: () => Promise<unknown>, moments: [Damage, Moment][]) {
  const cuts: { image: string; acknowledged: number }[] = [];
  function cut(damage: Damage): void {
    const image = fs.mkdtempSync(join(scratch, `${damage}-`));
    disk.cutInto(image, damage);
    cuts.push({ image, acknowledged });
  }
  beforeSync = (synced) => moments.forEach(([damage, isNow]) => isNow(synced) && cut(damage));
  await work();
  cut('dropped');
  beforeSync = undefined;
  expect(cuts).toHaveLength(moments.length + 1);

  const found = [];
  for (const { image, acknowledged } of cuts) {
    const shutdown = new Shutdown();
    const { client } = (await start(join(image, 'data'), shutdown)).embedded;
    await client.exec(CREATE_ENTRIES);
    const { rows } = await client.query(`select id from entries where body = ${BODY}`);
    found.push({ acknowledged, stored: rows.length / ROWS_A_WRITE });
    await shutdown.run();
    fs.rmSync(image, { recursive: true });
  }
  return found;
}

async function write(client = personal.embedded.client): Promise<void> {
  const first = acknowledged * ROWS_A_WRITE;
  await client.exec(`insert into entries select id, ${BODY}
    from generate_series(${first}, ${first + ROWS_A_WRITE - 1}) id`);
  acknowledged += 1;
}

test('a first start that is cut, in its key, its database or its migrations, starts again', async () => {
  const store = storeIn(folder);
  const onceCreated = () => fs.existsSync(join(store, 'database'));
  await cutDuring(
    async () => (personal = await start(folder, running)),
    [
      ['torn', nth(1, syncOf(join(store, 'master.key.unfinished')))],
      ['torn', nth(500)],
      ['torn', nth(1, onceCreated)],
      ['torn', nth(2, (synced) => onceCreated() && synced.size === 16 * 1024 * 1024)],
    ],
  );
});

test('no acknowledged write is lost, and none is kept in part', async () => {
  const { client } = personal.embedded;
  const isTable: Moment = ({ size }) => size > 100_000 && size < 1_000_000;
  const found = await cutDuring(async () => {
    await client.exec(CREATE_ENTRIES);
    for (let round = 0; round < 3; round += 1) {
      for (let count = 0; count < 4; count += 1) await write();
      await client.exec('update entries set body = body');
      await client.exec('select pg_switch_wal()');
      await write();
      await client.exec('vacuum entries');
      await client.exec('checkpoint');
    }
    await write();
  }, [
    ['torn', nth(1, () => acknowledged === 2)],
    ['dropped', nth(1, () => acknowledged === 5)],
    ['torn', nth(1, (synced) => acknowledged === 10 && isTable(synced))],
    ['torn', nth(1, syncOf(join(storeIn(folder), 'database/global/pg_control')))],
  ]);
  for (const { acknowledged, stored } of found)
    expect([acknowledged, acknowledged + 1]).toContain(stored);
});

test('a restore that is cut leaves the old data or the new, whole', async () => {
  await writeBackup(personal, backup);
  const inBackup = acknowledged;
  const moved = () => fs.existsSync(join(folder, 'restored-store'));
  const found = await cutDuring(async () => {
    await write();
    await running.run();
    await restoreBackup(folder, backup);
  }, [
    ['dropped', nth(1, moved)],
    ['torn', nth(1, () => moved() && !fs.existsSync(storeIn(folder)))],
  ]);
  expect(found.map(({ stored }) => stored)).toEqual([inBackup + 1, inBackup, inBackup]);
});

test("the same cut loses a write on PGlite's own settings", async () => {
  const [found] = await cutDuring(async () => {
    const connection = await openDatabaseIn(storeIn(folder), { isDurable: false });
    await write(connection.client);
    await connection.close();
  }, []);
  expect(found.stored).toBe(acknowledged - 2);
});
