import {useTranslation} from 'react-i18next';
import {useCityDates} from '../../../api/useCityDates';
import {ApiError} from '../../../services/ApiError';
import {useApiErrors} from '../../../services/useApiErrors';
import {OutcomeHeading, type OutcomeHeadingProps} from './OutcomeHeading';

/** Gives each reason for a refused scan its own icon, title and next step. */
export function Refusal({error}: {error: unknown}) {
  const {t} = useTranslation('cashier');
  const {getErrorMessage} = useApiErrors();
  const {formatDateTime} = useCityDates();

  function describeRefusal({
    code,
    params,
  }: ApiError): Partial<OutcomeHeadingProps> {
    const name = String(params.member_name);
    switch (code) {
      case 'stamp_cooldown':
        return {
          icon: 'timer-sand',
          title: t('refusals.cooldown'),
          message: t('refusals.cooldownMessage', {
            name,
            count: Math.ceil(Number(params.remaining_seconds) / 60),
          }),
        };
      case 'card_full':
        return {
          icon: 'gift',
          tone: 'reward',
          title: t('refusals.full'),
          message: t('refusals.fullMessage', {
            name,
            reward: String(params.reward),
          }),
        };
      case 'voucher_already_collected':
        return {
          icon: 'gift-off-outline',
          title: t('refusals.collected'),
          message: t('refusals.collectedMessage', {
            time: formatDateTime(String(params.collected_at)),
          }),
        };
      case 'network_error':
      case 'timeout':
        return {
          icon: 'cloud-off-outline',
          title: t('refusals.noConnection'),
          message: t('refusals.noConnectionMessage'),
        };
      case 'member_code_expired':
        return {icon: 'clock-alert-outline', title: t('refusals.expired')};
      case 'member_code_invalid':
      case 'member_code_malformed':
      case 'member_code_used':
      case 'voucher_not_found':
        return {icon: 'qrcode-remove', title: t('refusals.invalid')};
      default:
        return {};
    }
  }

  return (
    <OutcomeHeading
      icon="alert-circle-outline"
      tone="warning"
      title={t('refusals.other')}
      message={getErrorMessage(error)}
      {...(error instanceof ApiError && describeRefusal(error))}
    />
  );
}
