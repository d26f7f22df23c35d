import type {Schemas} from '../../src/api/client';
import {createId} from '../../src/utils/ids';
import {CORRECT_ANSWERS, season, stampCard, venueReference} from './fixtures';
import {
  ErrorResponse,
  handle,
  requireAccountId,
  type Handler,
} from './handlers';

const STAMP_COOLDOWN_MS = 10 * 60 * 1000;
const MEMBER_NAME = 'Deniz A.';

/** One member's stamp card, vouchers and contest entry, with their routes. */
export class LoyaltyStore {
  card = {...stampCard};
  season = {...season};
  readonly vouchers: Schemas['VoucherDetail'][] = [];

  private issueVoucher(
    source: Schemas['VoucherDetail']['source'],
    id = createId(),
  ) {
    const voucher = {
      id,
      code: '7K2M9QXA4D',
      reward: this.card.reward,
      source,
      venue: venueReference,
      created_at: new Date().toISOString(),
      collected_at: null,
    };
    this.vouchers.push(voucher);
    return voucher;
  }

  private addStamp(): Schemas['StampReceipt'] {
    const {card} = this;
    const remainingMs = card.last_stamped_at
      ? Date.parse(card.last_stamped_at) + STAMP_COOLDOWN_MS - Date.now()
      : 0;
    if (remainingMs > 0) {
      throw new ErrorResponse(409, 'stamp_cooldown', {
        remaining_seconds: Math.ceil(remainingMs / 1000),
        member_name: MEMBER_NAME,
      });
    }
    if (card.status === 'full') {
      throw new ErrorResponse(409, 'card_full', {
        reward: card.reward,
        member_name: MEMBER_NAME,
      });
    }
    card.stamp_count += 1;
    card.last_stamped_at = new Date().toISOString();
    card.status = card.stamp_count === card.stamps_needed ? 'full' : 'active';
    return {
      stamp_id: createId(),
      member_name: MEMBER_NAME,
      reward: card.reward,
      stamps_needed: card.stamps_needed,
      stamp_count: card.stamp_count,
      visit_count: card.stamp_count,
      undo_seconds: 120,
    };
  }

  private submitEntry(answers: number[]): Schemas['ContestResult'] {
    if (Date.parse(this.season.ends_at) < Date.now()) {
      throw new ErrorResponse(410, 'season_ended');
    }
    if (this.season.result) {
      throw new ErrorResponse(409, 'already_entered');
    }
    const isAllCorrect = answers.join() === CORRECT_ANSWERS.join();
    this.season.result = {
      answers,
      is_all_correct: isAllCorrect,
      voucher: isAllCorrect ? this.issueVoucher('contest') : null,
    };
    return this.season.result;
  }

  readonly handlers: Handler[] = [
    handle('get', '/api/v1/passport', request => {
      requireAccountId(request);
      return {cards: [this.card], vouchers: this.vouchers};
    }),
    handle('post', '/api/v1/stamps', request => {
      requireAccountId(request);
      return this.addStamp();
    }),
    handle('post', '/api/v1/passport/cards/{card_id}/redeem', request => {
      requireAccountId(request);
      if (this.card.status !== 'full') {
        throw new ErrorResponse(409, 'card_not_full');
      }
      const voucher = this.issueVoucher('stamp_card', this.card.id);
      this.card = {
        ...this.card,
        id: createId(),
        status: 'active',
        stamp_count: 0,
      };
      return voucher;
    }),
    handle('get', '/api/v1/contest', () => ({
      live_season: this.season,
      next_season: null,
      previous_season: null,
    })),
    handle('post', '/api/v1/contest/entries', request => {
      requireAccountId(request);
      return this.submitEntry(request.body.answers);
    }),
  ];
}
