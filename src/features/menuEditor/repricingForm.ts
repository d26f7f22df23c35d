import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {RepricingRule} from '../../api/menuEditor';
import {i18n} from '../../i18n/i18n';

const MAX_PERCENTS = {increase: 500, decrease: 90};

/** Reads "15", "7,5", "7.5" and "%15". Returns null for anything else. */
function parsePercent(text: string): number | null {
  const digits = text.replace('%', '').replace(',', '.').trim();
  return /^\d{1,3}(\.\d{1,2})?$/.test(digits) ? Number(digits) : null;
}

export const repricingSchema = z
  .object({
    direction: z.enum(['increase', 'decrease']),
    percentText: z.string(),
    step_kurus: z.number(),
    section_ids: z.array(z.string()),
    include_combos: z.boolean(),
  })
  .transform(({direction, percentText, ...rule}, context): RepricingRule => {
    const percent = parsePercent(percentText) ?? 0;
    const limit = MAX_PERCENTS[direction];
    if (percent === 0 || percent > limit) {
      const message = i18n.t('menuEditor:repricing.percentInvalid', {limit});
      context.addIssue({code: 'custom', path: ['percentText'], message});
    }
    if (rule.section_ids.length === 0 && !rule.include_combos) {
      const message = i18n.t('menuEditor:repricing.sectionsRequired');
      context.addIssue({code: 'custom', path: ['section_ids'], message});
    }
    return {...rule, percent: direction === 'increase' ? percent : -percent};
  });

export type RepricingForm = UseFormReturn<
  z.input<typeof repricingSchema>,
  unknown,
  RepricingRule
>;
