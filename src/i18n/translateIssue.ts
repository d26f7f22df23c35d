import type {core} from 'zod';
import {formatNumber} from '../utils/numbers';
import {getLanguage, i18n} from './i18n';

function formatLimit(limit: number | bigint): {limit: string} {
  const value = Number(limit);
  return {
    limit: formatNumber(value, getLanguage(), Number.isInteger(value) ? 0 : 2),
  };
}

function translateTooSmall({
  origin,
  minimum,
  inclusive,
}: core.$ZodRawIssue<core.$ZodIssueTooSmall>): string {
  const params = formatLimit(minimum);
  switch (origin) {
    case 'string':
      return i18n.t('validation.minLength', params);
    case 'array':
      return i18n.t('validation.minItems', params);
    default:
      return i18n.t(
        inclusive ? 'validation.minValue' : 'validation.aboveValue',
        params,
      );
  }
}

function translateTooBig({
  origin,
  maximum,
  inclusive,
}: core.$ZodRawIssue<core.$ZodIssueTooBig>): string {
  const params = formatLimit(maximum);
  switch (origin) {
    case 'string':
      return i18n.t('validation.maxLength', params);
    case 'array':
      return i18n.t('validation.maxItems', params);
    default:
      return i18n.t(
        inclusive ? 'validation.maxValue' : 'validation.belowValue',
        params,
      );
  }
}

/** A zod error map. A message set on the schema itself takes precedence. */
export function translateIssue(issue: core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') {
    return i18n.t('validation.choose');
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue);
    case 'too_big':
      return translateTooBig(issue);
    case 'invalid_format':
      return issue.format === 'email' || issue.format === 'url'
        ? i18n.t(`validation.${issue.format as 'email' | 'url'}`)
        : i18n.t('validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}
