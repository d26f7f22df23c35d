import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useConsoleSummary} from '../../../api/businesses';
import type {MyBusiness} from '../../../api/myBusinesses';
import {ActionTile, ActionTileRow} from '../../../components/ActionTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {
  canOpenRoute,
  consoleGroups,
  consoleIcons,
  type ConsoleRoute,
} from '../consoleLinks';
import {SetupChecklist} from './SetupChecklist';
import {TodayFigures} from './TodayFigures';

/** The part of the console's home that owners and staff see. */
export function ConsoleOverview({business}: {business: MyBusiness}) {
  const {t} = useTranslation(['businessConsole', 'billing']);
  const styles = useStyles();
  const {radii} = useTheme();
  const navigation = useNavigation();
  const query = useConsoleSummary(business.id, useIsFocused());
  const daysLeft = query.data?.plan_days_left;
  const unansweredCount = query.data?.unanswered_review_count ?? 0;
  const planText =
    business.plan === 'trial' && daysLeft
      ? t('billing:daysLeft', {count: daysLeft})
      : t(`billing:plans.${business.plan}`);

  function openRoute(route: ConsoleRoute) {
    navigation.navigate(route, {businessId: business.id});
  }

  return (
    <>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton height={220} radius={radii.card} />}>
        {({today, checklist}) => (
          <>
            {business.status === 'approved' && (
              <TodayFigures
                figures={today}
                onOpenReportCard={() => openRoute('ReportCard')}
              />
            )}
            <SetupChecklist business={business} checklist={checklist} />
          </>
        )}
      </QueryBoundary>
      {consoleGroups
        .filter(({routes}) =>
          routes.every(route => canOpenRoute(business.role, route)),
        )
        .map(({name, layout, routes}) =>
          layout === 'tiles' ? (
            <View key={name} style={styles.group}>
              <Text role="heading" variant="overline" style={styles.groupTitle}>
                {t(`groups.${name}`)}
              </Text>
              <ActionTileRow>
                {routes.map(route => (
                  <ActionTile
                    key={route}
                    icon={consoleIcons[route]}
                    label={t(`links.${route}`)}
                    onPress={() => openRoute(route)}
                  />
                ))}
              </ActionTileRow>
            </View>
          ) : (
            <ListGroup key={name} title={t(`groups.${name}`)}>
              {routes.map(route => (
                <ListRow
                  key={route}
                  icon={consoleIcons[route]}
                  title={t(`links.${route}`)}
                  value={route === 'Plan' ? planText : undefined}
                  subtitle={
                    route === 'BusinessReviews' && unansweredCount > 0
                      ? t('unansweredCount', {count: unansweredCount})
                      : undefined
                  }
                  onPress={() => openRoute(route)}
                />
              ))}
            </ListGroup>
          ),
        )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  group: {gap: spacing.sm},
  groupTitle: {paddingHorizontal: spacing.xs},
}));
