import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TargetType} from '../../api/targets';
import {FilterChips} from '../../components/FilterChips';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useIsMember} from '../../store/sessionSlice';
import {createStyles} from '../../theme/createStyles';
import {contentVisuals} from '../../theme/visuals';
import {FavouriteList} from './components/FavouriteList';
import {FollowingList} from './components/FollowingList';

const TARGET_TYPES: TargetType[] = [
  'venue',
  'event',
  'place',
  'guide',
  'campaign',
];

export function FavouritesScreen() {
  const {t} = useTranslation('favourites');
  const styles = useStyles();
  const isMember = useIsMember();
  const [tab, setTab] = useState<'favourites' | 'following'>('favourites');
  const [type, setType] = useState<TargetType>();

  if (!isMember) {
    return (
      <Screen title={t('title')}>
        <SignInPrompt
          icon="heart-outline"
          title={t('signIn.title')}
          message={t('signIn.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl
            aria-label={t('title')}
            value={tab}
            onChange={setTab}
            options={[
              {value: 'favourites', label: t('tabs.favourites')},
              {value: 'following', label: t('tabs.following')},
            ]}
            style={styles.tabs}
          />
          {tab === 'favourites' && (
            <FilterChips
              value={type}
              onChange={setType}
              options={TARGET_TYPES.map(value => ({
                value,
                label: t(`types.${value}`),
                icon: contentVisuals[value].icon,
              }))}
            />
          )}
        </>
      }>
      {tab === 'favourites' ? (
        <FavouriteList key={type} type={type} />
      ) : (
        <FollowingList />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  tabs: {marginHorizontal: spacing.gutter},
}));
