import {useTranslation} from 'react-i18next';
import type {AdminSeason} from '../../../api/adminContests';
import {Divider} from '../../../components/Divider';
import {FigureRow} from '../../../components/FigureRow';
import {useFormatters} from '../../../i18n/useFormatters';
import {QUESTION_COUNT} from '../../../utils/contestSeasons';

/** The foot of a season's card: its content until it starts, then its results. */
export function SeasonFigures({season}: {season: AdminSeason}) {
  const {t} = useTranslation('adminContests');
  const {formatNumber} = useFormatters();
  const hasStarted = season.phase === 'live' || season.phase === 'ended';
  const rewardFigure = {
    value: formatNumber(
      season.pledges.filter(pledge => !pledge.is_withdrawn).length,
    ),
    label: t('season.rewards'),
  };
  return (
    <>
      <Divider />
      <FigureRow
        figures={
          hasStarted
            ? [
                {
                  value: formatNumber(season.entry_count),
                  label: t('season.entries'),
                },
                {
                  value: formatNumber(season.winner_count),
                  label: t('season.winners'),
                  color: 'reward',
                },
                rewardFigure,
              ]
            : [
                {
                  value: `${season.questions.length}/${QUESTION_COUNT}`,
                  label: t('season.questions'),
                },
                rewardFigure,
              ]
        }
      />
    </>
  );
}
