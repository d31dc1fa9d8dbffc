import { execFileSync } from 'node:child_process';
import { chmodSync } from 'node:fs';
import path from 'node:path';

const REQUEST =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -addext subjectAltName=IP:127.0.0.1';

/** PEM files for 127.0.0.1, signed by `authority` or else by themselves. */
export function certificateIn(
  folder: string,
  name = 'test',
  authority?: { cert: string; key: string },
) {
  const [cert, key] = [path.join(folder, `${name}.pem`), path.join(folder, `${name}.key`)];
  const signer = authority ? ['-CA', authority.cert, '-CAkey', authority.key] : [];
  const files = ['-out', cert, '-keyout', key];
  execFileSync('openssl', [...REQUEST.split(' '), '-subj', `/CN=${name}`, ...signer, ...files], {
    stdio: 'ignore',
  });
  // Started as root, Mosquitto and nginx read these as users of their own.
  chmodSync(folder, 0o755);
  chmodSync(key, 0o644);
  return { cert, key };
}
