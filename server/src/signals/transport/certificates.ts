import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

export interface CertificateSettings {
  MQTT_CERT_FILE?: string;
  MQTT_KEY_FILE?: string;
  MQTT_CA_FILE?: string;
}

const CERTIFICATE = { what: 'a PEM certificate', parse: (pem: string) => new X509Certificate(pem) };
const CONTENTS = {
  MQTT_CERT_FILE: CERTIFICATE,
  MQTT_KEY_FILE: { what: 'a PEM private key with no passphrase', parse: createPrivateKey },
  MQTT_CA_FILE: CERTIFICATE,
};

function readPem(settings: CertificateSettings, name: keyof CertificateSettings) {
  const file = settings[name];
  if (file === undefined) return undefined;
  const { what, parse } = CONTENTS[name];
  try {
    const pem = readFileSync(file, 'utf8');
    parse(pem);
    return pem;
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new Error(`${name}: ${syscall ? message : `${file} is not ${what}`}`);
  }
}

/** Throws on files that cannot work, which TLS would report only as a link that keeps failing. */
export function readCertificates(settings: CertificateSettings, url: string) {
  const cert = readPem(settings, 'MQTT_CERT_FILE');
  const key = readPem(settings, 'MQTT_KEY_FILE');
  const ca = readPem(settings, 'MQTT_CA_FILE');
  if (!cert !== !key) throw new Error('MQTT_CERT_FILE and MQTT_KEY_FILE must be set together');
  if (cert && key && !new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
    throw new Error('MQTT_KEY_FILE: it is not the key of the certificate in MQTT_CERT_FILE');
  }
  if ((cert || ca) && !/^(mqtts|wss):/i.test(url)) {
    throw new Error('MQTT_URL: must start with mqtts:// or wss:// to use a certificate');
  }
  return { cert, key, ca };
}
