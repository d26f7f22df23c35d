import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBusinessName} from '../../api/businesses';
import {
  fetchReportCardLink,
  REPORT_DAY_COUNTS,
  type ReportDayCount,
  useReportCard,
} from '../../api/reportCard';
import type {TapMetric} from '../../api/taps';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useShareDownload} from '../../components/useShareDownload';
import {useTheme} from '../../theme/ThemeProvider';
import {LoyaltySection} from './components/LoyaltySection';
import {TapSection} from './components/TapSection';
import {VisitsCard} from './components/VisitsCard';

export function ReportCardScreen({route}: ScreenProps<'ReportCard'>) {
  const {businessId} = route.params;
  const {t} = useTranslation('reportCard');
  const businessName = useBusinessName(businessId);
  const [dayCount, setDayCount] = useState<ReportDayCount>(7);
  const [metric, setMetric] = useState<TapMetric>('profile_view');
  const query = useReportCard(businessId, dayCount);
  const download = useShareDownload(() =>
    fetchReportCardLink(businessId, dayCount),
  );

  return (
    <Screen
      title={t('title')}
      subtitle={businessName}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={t('export')}
          disabled={!query.data || download.isPending}
          onPress={() => download.mutate()}
        />
      }
      toolbar={
        <ChipRow>
          {REPORT_DAY_COUNTS.map(count => (
            <Chip
              key={count}
              role="radio"
              label={t('period', {count})}
              isSelected={count === dayCount}
              onPress={() => setDayCount(count)}
            />
          ))}
        </ChipRow>
      }>
      <OfflineBanner />
      <QueryBoundary query={query} skeleton={<ReportSkeleton />}>
        {report => (
          <>
            <TapSection
              report={report}
              metric={metric}
              onMetricChange={setMetric}
            />
            <VisitsCard businessId={businessId} visits={report.visits} />
            <LoyaltySection report={report} />
            <Text variant="caption" color="textSecondary">
              {t('footnote', {count: dayCount})}
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ReportSkeleton() {
  const {radii} = useTheme();
  return (
    <>
      <Skeleton height={240} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
    </>
  );
}
