import type {BillingGateway, UpgradeOrder} from '../src/platform/types';

/** Records orders instead of filing them. Set `error` to make them fail. */
export class FakeBillingGateway implements BillingGateway {
  readonly orders: UpgradeOrder[] = [];
  error: Error | null = null;

  async requestUpgrade(order: UpgradeOrder): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    this.orders.push(order);
  }
}
