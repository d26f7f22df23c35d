import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EditorMenu} from '../../../api/menuEditor';
import {setMealHelperWrite} from '../../../api/menuEditorWrites';
import {useQueuedWrite} from '../../../api/queuedWrites';
import {useIsUndoPending} from '../../../api/repricing';
import {Banner} from '../../../components/Banner';
import {FailedWritesBanner} from '../../../components/FailedWritesBanner';
import {ListGroup} from '../../../components/ListGroup';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {SwitchRow} from '../../../components/SwitchRow';
import {getServerNow} from '../../../services/serverClock';
import {EditorTools} from './EditorTools';
import {UndoRepricingBanner} from './UndoRepricingBanner';

/** After this, the undo is offered on the repricing screen only. */
const UNDO_BANNER_LIFETIME_MS = 24 * 60 * 60 * 1000;

interface EditorOverviewProps {
  businessId: string;
  menu: EditorMenu;
  undeclaredCount: number;
  isUndeclaredOnly: boolean;
  onUndeclaredOnlyChange: (isUndeclaredOnly: boolean) => void;
}

/** The tools, what needs the owner's attention, and the meal helper's switch. */
export function EditorOverview({
  businessId,
  menu,
  undeclaredCount,
  isUndeclaredOnly,
  onUndeclaredOnlyChange,
}: EditorOverviewProps) {
  const {t} = useTranslation('menuEditor');
  const setMealHelper = useQueuedWrite(setMealHelperWrite);
  const isUndoPending = useIsUndoPending(businessId);
  const repricing = menu.undoable_repricing;

  return (
    <View style={styles.overview}>
      <OfflineBanner />
      <FailedWritesBanner typePrefix="menus." />
      {!isUndeclaredOnly && <EditorTools businessId={businessId} />}
      {repricing &&
        Date.parse(repricing.created_at) >
          getServerNow().getTime() - UNDO_BANNER_LIFETIME_MS && (
          <UndoRepricingBanner businessId={businessId} repricing={repricing} />
        )}
      {isUndoPending && (
        <Banner icon="history" message={t('repricing.undoPending')} />
      )}
      {undeclaredCount > 0 && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('undeclared.title', {count: undeclaredCount})}
          message={t('undeclared.message')}
          action={{
            label: t(
              isUndeclaredOnly ? 'undeclared.showAll' : 'undeclared.show',
            ),
            onPress: () => onUndeclaredOnlyChange(!isUndeclaredOnly),
          }}
        />
      )}
      {!isUndeclaredOnly &&
        menu.sections.some(section => section.kind === 'product') && (
          <ListGroup>
            <SwitchRow
              icon="creation"
              title={t('helper.title')}
              subtitle={t('helper.description')}
              value={menu.meal_helper_on}
              onValueChange={isOn => setMealHelper({businessId, isOn})}
            />
          </ListGroup>
        )}
    </View>
  );
}

const styles = StyleSheet.create({overview: {gap: 10, paddingBottom: 4}});
