/** The codes that a member shows and a cashier scans or types. */
export type LoyaltyCodeKind = 'member' | 'voucher';

export interface LoyaltyCode {
  kind: LoyaltyCodeKind;
  value: string;
}

const CODE_FORMATS = {
  member: {qrPrefix: 'DAMGA:M:', length: 12, groupLength: 3},
  voucher: {qrPrefix: 'DAMGA:V:', length: 10, groupLength: 5},
};

const CODE_KINDS: LoyaltyCodeKind[] = ['member', 'voucher'];

export function buildQrValue({kind, value}: LoyaltyCode): string {
  return CODE_FORMATS[kind].qrPrefix + value;
}

/** Returns `null` for any other QR, such as a table code. */
export function parseQrValue(qrValue: string): LoyaltyCode | null {
  const kind = CODE_KINDS.find(candidate =>
    qrValue.startsWith(CODE_FORMATS[candidate].qrPrefix),
  );
  if (!kind) {
    return null;
  }
  const code = parseTypedCode(
    qrValue.slice(CODE_FORMATS[kind].qrPrefix.length),
  );
  return code?.kind === kind ? code : null;
}

/** Tells the kinds apart by length. The server corrects letter case and lookalike letters. */
export function parseTypedCode(text: string): LoyaltyCode | null {
  const value = text.replace(/[\s-]/g, '');
  const kind = CODE_KINDS.find(
    candidate => CODE_FORMATS[candidate].length === value.length,
  );
  return kind && /^[\da-zıİ]+$/i.test(value) ? {kind, value} : null;
}

/** Groups the characters for reading aloud: `7K2 M9Q 482 913`. */
export function formatLoyaltyCode({kind, value}: LoyaltyCode): string {
  const groupPattern = new RegExp(
    `.{1,${CODE_FORMATS[kind].groupLength}}`,
    'g',
  );
  return value.match(groupPattern)?.join(' ') ?? '';
}
