// In order: a browser also names those that it descends from, and Android names Linux.
const BROWSERS = {
  Edge: /Edg\w*\//,
  Whale: /Whale\//,
  'Samsung Internet': /SamsungBrowser\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /Safari\//,
};
const SYSTEMS = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** Only names from these lists, so that a caller cannot write into the member's list of devices. */
export function deviceNameOf(userAgent = ''): string | null {
  const names = [BROWSERS, SYSTEMS].flatMap(
    (signs) => Object.entries(signs).find(([, sign]) => sign.test(userAgent))?.[0] ?? [],
  );
  return names.join(' · ') || null;
}
