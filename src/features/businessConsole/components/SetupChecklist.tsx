import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ConsoleSummary} from '../../../api/businesses';
import type {MyBusiness} from '../../../api/myBusinesses';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionHeader} from '../../../components/SectionHeader';
import {createStyles} from '../../../theme/createStyles';
import {canOpenRoute} from '../consoleLinks';

const SETUP_STEPS = [
  {
    name: 'has_photos',
    icon: 'image-plus-outline',
    route: 'BusinessProfileEditor',
    section: 'photos',
  },
  {
    name: 'has_hours',
    icon: 'clock-outline',
    route: 'BusinessProfileEditor',
    section: 'hours',
  },
  {
    name: 'has_menu',
    icon: 'book-open-page-variant-outline',
    route: 'MenuEditor',
  },
  {name: 'has_table_codes', icon: 'qrcode', route: 'TableCodes'},
  {name: 'has_stamp_program', icon: 'stamper', route: 'StampPrograms'},
  {name: 'has_campaign', icon: 'tag-outline', route: 'CampaignManager'},
  {name: 'has_team', icon: 'account-plus-outline', route: 'Team'},
] as const;

interface SetupChecklistProps {
  business: MyBusiness;
  checklist: ConsoleSummary['checklist'];
}

/** Lists the remaining steps that the member's role can do, and nothing once they are done. */
export function SetupChecklist({business, checklist}: SetupChecklistProps) {
  const {t} = useTranslation('businessConsole');
  const styles = useStyles();
  const navigation = useNavigation();
  const steps = SETUP_STEPS.filter(({route}) =>
    canOpenRoute(business.role, route),
  );
  const remainingSteps = steps.filter(({name}) => !checklist[name]);
  const doneCount = steps.length - remainingSteps.length;
  if (remainingSteps.length === 0) {
    return null;
  }

  function openStep(step: (typeof SETUP_STEPS)[number]) {
    const businessId = business.id;
    if ('section' in step) {
      navigation.navigate(step.route, {businessId, section: step.section});
    } else {
      navigation.navigate(step.route, {businessId});
    }
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('checklist.title')}
        detail={t('checklist.progress', {done: doneCount, total: steps.length})}
      />
      <ProgressBar progress={doneCount / steps.length} />
      <ListGroup>
        {remainingSteps.map(step => (
          <ListRow
            key={step.name}
            icon={step.icon}
            title={t(`checklist.${step.name}`)}
            onPress={() => openStep(step)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
}));
