import {useTranslation} from 'react-i18next';
import type {ContestResult, LiveSeason} from '../../../api/contest';
import {useCityDates} from '../../../api/useCityDates';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {VoucherTicket} from '../../../components/VoucherTicket';
import {SeasonHero} from './SeasonHero';

interface EntryResultProps {
  season: LiveSeason;
  result: ContestResult;
}

export function EntryResult({season, result}: EntryResultProps) {
  const {t} = useTranslation('contest');
  const {formatDateTime} = useCityDates();
  return (
    <>
      {result.is_all_correct ? (
        <SeasonHero
          icon="party-popper"
          title={t('result.wonTitle')}
          message={t('result.wonMessage')}
        />
      ) : (
        <SeasonHero
          icon="flag-checkered"
          title={t('result.lostTitle')}
          message={t('result.lostMessage', {
            time: formatDateTime(season.ends_at),
          })}
        />
      )}
      {result.voucher && <VoucherTicket voucher={result.voucher} />}
      <ListGroup title={t('result.answersTitle')}>
        {season.questions.map(({text, options}, index) => (
          <ListRow
            key={index}
            title={options[result.answers[index] ?? 0] ?? ''}
            subtitle={text}
          />
        ))}
      </ListGroup>
    </>
  );
}
