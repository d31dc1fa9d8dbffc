/**
 * A server holds a folder by listening on a Unix socket in it. The kernel closes the socket when
 * the process dies, so one that takes no connection is a crash's leftover. Unlike a process id,
 * this means the same in every container on the host.
 */

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const LOCK_NAME = /^\.lock-[0-9a-f]{12}$/;
/** The shortest limit, which is macOS's. Node would cut a longer path without a word. */
const MAX_SOCKET_PATH_BYTES = 103;
const ATTEMPTS = 4;
const MAX_BACKOFF_MS = 150;

async function isHeld(socketPath: string) {
  const socket = connect(socketPath);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code !== 'ECONNREFUSED' && code !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}

/** Clears leftovers as it looks. */
async function isHeldByAnother(folder: string, ownName: string) {
  for (const name of await readdir(folder)) {
    if (name === ownName || !LOCK_NAME.test(name)) continue;
    if (await isHeld(path.join(folder, name))) return true;
    await rm(path.join(folder, name), { force: true });
  }
  return false;
}

/** Listens before it looks, so that of two servers starting together at least one sees the other. */
async function tryLock(folder: string) {
  const name = `.lock-${randomBytes(6).toString('hex')}`;
  const socketPath = path.resolve(folder, name);
  const holder = createServer((socket) => socket.destroy()).unref();
  async function release() {
    holder.close();
    await rm(socketPath, { force: true });
  }

  const needsLink = Buffer.byteLength(socketPath) > MAX_SOCKET_PATH_BYTES;
  const shortFolder = needsLink ? path.join(tmpdir(), name) : path.dirname(socketPath);
  if (needsLink) await symlink(path.dirname(socketPath), shortFolder);
  try {
    holder.listen({ path: path.join(shortFolder, name), writableAll: true });
    await once(holder, 'listening');
    if (!(await isHeldByAnother(shortFolder, name))) return release;
  } finally {
    if (needsLink) await rm(shortFolder);
  }
  await release();
  return null;
}

/** Gives the lock's release, or null if it is held. Throws if the folder can hold no socket. */
export async function lockFolder(folder: string) {
  for (let attempt = 1; ; attempt += 1) {
    const release = await tryLock(folder);
    if (release || attempt === ATTEMPTS) return release;
    // Two that saw each other have both stepped back.
    await sleep(Math.random() * MAX_BACKOFF_MS);
  }
}
