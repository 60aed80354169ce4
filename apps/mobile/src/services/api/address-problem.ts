// Why a request got no answer, where that lies with the server's address and not with the signal.

const PLAIN_HTTP =
  'This app cannot use an address that starts with http://. Ask whoever runs the server for its https:// address, or open it in a browser.';
const CERTIFICATE =
  'This device does not trust the server’s certificate. It may be self-made, expired or for another name, or this device’s date may be wrong.';
const NO_HTTPS =
  'Nothing answered over HTTPS at that address. If the server speaks plain HTTP, start its address with http://.';

/** The words in which Android's and iOS's network libraries report each cause. */
const REPORTS: [RegExp, string][] = [
  [/CLEARTEXT|App Transport Security/i, PLAIN_HTTP],
  [/certificate|CertPath|Trust anchor|not verified/i, CERTIFICATE],
  [/TLS packet header|WRONG_VERSION_NUMBER|(SSL|TLS) error/i, NO_HTTPS],
];

/** A browser reports no cause, so there only the address and the page's own protocol can tell. */
export function addressProblem(
  server: string,
  report: string,
  pageProtocol?: string
): string | undefined {
  const reported = REPORTS.find(([words]) => words.test(report));
  if (reported) return reported[1];
  if (!URL.canParse(server)) return undefined;
  const { protocol, hostname, port } = new URL(server);
  if (protocol === 'http:')
    return pageProtocol === 'https:' && !/^(localhost|127\.)/.test(hostname)
      ? PLAIN_HTTP
      : undefined;
  return port !== '' && /^[\d.]+$/.test(hostname) ? NO_HTTPS : undefined;
}
