import {useTranslation} from 'react-i18next';

import {useAccount} from '../../api/account';
import {AllergenExclusionPicker} from '../../components/AllergenExclusionPicker';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updatePreferences} from '../../store/preferencesSlice';
import {AboutList} from './components/AboutList';
import {AccountSettings} from './components/AccountSettings';
import {SettingsSection} from './components/SettingsSection';

export function SettingsScreen() {
  const {t} = useTranslation('profile');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const account = useAccount().data;

  return (
    <Screen title={t('settings.title')}>
      {account && <AccountSettings account={account} />}
      <SettingsSection title={t('settings.language')}>
        <SegmentedControl
          aria-label={t('settings.language')}
          options={[
            {value: 'system', label: t('settings.system')},
            {value: 'tr', label: 'Türkçe'},
            {value: 'en', label: 'English'},
          ]}
          value={preferences.language}
          onChange={language => dispatch(updatePreferences({language}))}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.theme')}>
        <SegmentedControl
          aria-label={t('settings.theme')}
          options={[
            {value: 'system', label: t('settings.system')},
            {value: 'light', label: t('settings.light')},
            {value: 'dark', label: t('settings.dark')},
          ]}
          value={preferences.theme}
          onChange={theme => dispatch(updatePreferences({theme}))}
        />
      </SettingsSection>
      <SettingsSection
        title={t('settings.allergens')}
        hint={t('settings.allergensHint')}>
        <AllergenExclusionPicker />
      </SettingsSection>
      <AboutList />
    </Screen>
  );
}
