import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {EditorMenu} from '../../api/menuEditor';
import type {RepricingRule} from '../../api/repricing';
import {i18n} from '../../i18n/i18n';

const MAX_PERCENTS = {increase: 500, decrease: 90};
const DEFAULT_STEP_KURUS = 500;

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

/** Starts from `rule`, without the sections that `menu` lacks, or from the whole menu. */
export function buildRepricingValues(
  menu: EditorMenu,
  rule?: RepricingRule,
): z.input<typeof repricingSchema> {
  return {
    direction: rule && rule.percent < 0 ? 'decrease' : 'increase',
    percentText: rule ? String(Math.abs(rule.percent)) : '',
    step_kurus: rule?.step_kurus ?? DEFAULT_STEP_KURUS,
    section_ids: menu.sections
      .map(({id}) => id)
      .filter(id => rule?.section_ids.includes(id) ?? true),
    include_combos: rule?.include_combos ?? menu.combos.length > 0,
  };
}

export type RepricingForm = UseFormReturn<
  z.input<typeof repricingSchema>,
  unknown,
  RepricingRule
>;
