import {buildQrValue, type LoyaltyCodeKind} from '../../src/utils/loyaltyCodes';
import {
  collectMemberReward,
  fetchMemberCode,
  obtainVoucherCode,
  stampMember,
} from './till';

interface TillSectionProps {
  runCommand: (command: () => unknown) => void;
  scanCode: (qrValue: string) => void;
}

export function TillSection({runCommand, scanCode}: TillSectionProps) {
  function showCode(kind: LoyaltyCodeKind, getCode: () => Promise<string>) {
    runCommand(async () =>
      scanCode(buildQrValue({kind, value: await getCode()})),
    );
  }

  return (
    <section>
      <h2>At the till of Köprübaşı Kahve</h2>
      <p>With the member’s passport open, play the cashier:</p>
      <div className="grid">
        <button onClick={() => runCommand(stampMember)}>Stamp the card</button>
        <button onClick={() => runCommand(collectMemberReward)}>
          Collect the reward
        </button>
      </div>
      <p>With the cashier’s scanner open, play the member:</p>
      <div className="grid">
        <button onClick={() => showCode('member', fetchMemberCode)}>
          Show the member code
        </button>
        <button onClick={() => showCode('voucher', obtainVoucherCode)}>
          Show the reward code
        </button>
      </div>
    </section>
  );
}
