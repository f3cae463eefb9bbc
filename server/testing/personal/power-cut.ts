import fs from 'node:fs';
import { join } from 'node:path';

const SECTOR = 512;

/** `dropped`: only what was synced is there. `torn`: every name is, and half of the other sectors. */
export type Damage = 'dropped' | 'torn';

type Listing = Map<string, { inode: number; isFolder: boolean }>;

/**
 * What a disk is sure to hold of a folder, by POSIX's promises alone: a file's bytes once the
 * file is synced, and its name once its folder is. Put `sync` in the place of `fs.fsyncSync`.
 */
export class PromisedDisk {
  readonly #contents = new Map<number, Buffer>();
  readonly #listings = new Map<number, Listing>();
  /** Kept open, so that no other file can be given a deleted one's inode. */
  readonly #descriptors = new Map<number, number>();
  readonly #folders = new Map<number, string>();
  #seed = 1;

  constructor(readonly root: string) {}

  sync(descriptor: number): void {
    const { ino } = fs.fstatSync(descriptor);
    const isFolder = fs.fstatSync(descriptor).isDirectory();
    if (isFolder || !this.#descriptors.has(ino)) this.#survey(this.root);
    const [folder, held] = [this.#folders.get(ino), this.#descriptors.get(ino)];
    if (folder) this.#listings.set(ino, listingOf(folder));
    else if (!isFolder && held !== undefined) this.#contents.set(ino, contentOf(held));
  }

  /** Writes the folder as it would be found if the power went now. */
  cutInto(
    target: string,
    damage: Damage,
    source = this.root,
    inode = fs.statSync(source).ino,
  ): void {
    fs.mkdirSync(target, { recursive: true, mode: 0o700 });
    const listing = damage === 'torn' ? listingOf(source) : this.#listings.get(inode);
    for (const [name, entry] of listing ?? []) {
      const [from, to] = [join(source, name), join(target, name)];
      const synced = this.#contents.get(entry.inode) ?? Buffer.alloc(0);
      if (entry.isFolder) this.cutInto(to, damage, from, entry.inode);
      else
        fs.writeFileSync(
          to,
          damage === 'torn' ? this.#tear(synced, fs.readFileSync(from)) : synced,
        );
    }
  }

  close(): void {
    for (const descriptor of this.#descriptors.values()) fs.closeSync(descriptor);
  }

  #survey(folder: string): void {
    if (folder === this.root) this.#folders.clear();
    this.#folders.set(fs.statSync(folder).ino, folder);
    for (const [name, { inode, isFolder }] of listingOf(folder)) {
      const path = join(folder, name);
      if (!this.#descriptors.has(inode)) this.#descriptors.set(inode, fs.openSync(path, 'r'));
      if (isFolder) this.#survey(path);
    }
  }

  #tear(synced: Buffer, written: Buffer): Buffer {
    if (written.equals(synced)) return written;
    for (let start = 0; start < written.length; start += SECTOR) {
      this.#seed = (this.#seed * 48_271) % 2_147_483_647;
      if (this.#seed % 2 === 0) continue;
      written.fill(0, start, Math.min(start + SECTOR, written.length));
      if (start < synced.length) synced.copy(written, start, start, start + SECTOR);
    }
    return written;
  }
}

function listingOf(folder: string): Listing {
  return new Map(
    fs.readdirSync(folder).map((name) => {
      const stats = fs.statSync(join(folder, name));
      return [name, { inode: stats.ino, isFolder: stats.isDirectory() }];
    }),
  );
}

function contentOf(descriptor: number): Buffer {
  const content = Buffer.alloc(fs.fstatSync(descriptor).size);
  fs.readSync(descriptor, content, 0, content.length, 0);
  return content;
}
