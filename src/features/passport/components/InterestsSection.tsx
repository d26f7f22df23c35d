import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUpdateAccount} from '../../../api/account';
import {Badge} from '../../../components/Badge';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {InterestPicker} from '../../../components/InterestPicker';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {type Interest, interestVisuals} from '../../../theme/visuals';

export function InterestsSection({interests}: {interests: Interest[]}) {
  const {t} = useTranslation(['passport', 'common']);
  const styles = useStyles();
  const updateAccount = useUpdateAccount();
  const [draft, setDraft] = useState<Interest[] | null>(null);

  /** Closing the sheet in any way saves the selection. */
  async function closeEditor() {
    if (draft && draft !== interests) {
      await updateAccount({interests: draft});
    }
    setDraft(null);
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('interests.title')}
        action={{
          label: t('common:actions.edit'),
          onPress: () => setDraft(interests),
        }}
      />
      {interests.length === 0 && (
        <Text color="textSecondary">{t('interests.empty')}</Text>
      )}
      <View style={styles.badges}>
        {interests.map(interest => (
          <Badge
            key={interest}
            tone="accent"
            icon={interestVisuals[interest].icon}
            label={t(`common:interests.${interest}`)}
          />
        ))}
      </View>
      <BottomSheet
        isVisible={draft !== null}
        onClose={closeEditor}
        title={t('interests.title')}
        subtitle={t('interests.hint')}
        footer={
          <Button label={t('common:actions.done')} onPress={closeEditor} />
        }>
        <InterestPicker value={draft ?? interests} onChange={setDraft} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.sm},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
