import type {ScannedVoucher, StampReceipt} from '../../api/cashier';

export type ScanOutcome =
  | {type: 'checking'}
  | {type: 'stamped'; receipt: StampReceipt}
  | {type: 'undone'; receipt: StampReceipt}
  | {type: 'validVoucher'; voucher: ScannedVoucher}
  | {type: 'collectedVoucher'; voucher: ScannedVoucher}
  | {type: 'foreignCode'}
  | {type: 'noProgram'}
  | {type: 'failed'; error: unknown; retry: () => void};
