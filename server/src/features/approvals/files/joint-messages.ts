import forge from 'node-forge';
import { leaf, octets, sequence, smallInteger, utf8, writeDer } from './der';

// What a joint certificate signs for a MyData provider. The standard's annex is not public, so
// both layouts follow the samples that certificate vendors publish.

const UCPID_VERSION = 2;
const AGREEMENT = '금융분야 마이데이터 통합인증을 위한 인증서 본인확인에 동의합니다.';
/** Three unused bits, then name, gender, nationality, birth date and CI. */
const ITEMS_AGREED = Buffer.of(3, 0b1111_1000);

/** The UCPID request, by which a provider asks the certificate's authority who signed. */
export function personInfoRequest(nonce: string, serviceHost: string): Buffer {
  const module = sequence(
    utf8('credit-score-finance'),
    utf8('Credit Score Finance'),
    sequence(smallInteger(1), smallInteger(0)),
  );
  return writeDer(
    sequence(
      smallInteger(UCPID_VERSION),
      octets(Buffer.from(nonce, 'base64url')),
      sequence(utf8(AGREEMENT), leaf(forge.asn1.Type.BITSTRING, ITEMS_AGREED)),
      module,
      utf8(serviceHost),
    ),
  );
}

export function consentWithNonce(document: string, nonce: string): string {
  return `{"consent":${document},"consentNonce":${JSON.stringify(nonce)}}`;
}
