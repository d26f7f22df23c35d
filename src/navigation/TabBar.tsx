import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, type IconName} from '../components/Icon';
import {Pressable} from '../components/Pressable';
import {Text} from '../components/Text';
import {createStyles} from '../theme/createStyles';
import type {TabParamList} from './routeParams';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, {active: IconName; inactive: IconName}> = {
  Discover: {active: 'compass', inactive: 'compass-outline'},
  Nearby: {active: 'map', inactive: 'map-outline'},
  Scan: {active: 'qrcode-scan', inactive: 'qrcode-scan'},
  Events: {active: 'calendar-blank', inactive: 'calendar-blank-outline'},
  Passport: {active: 'wallet', inactive: 'wallet-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = state.index === index;
        const selectTab = () => {
          // `useScrollToTop` listens for this event.
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        };
        return (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({name, isSelected, onPress}: TabButtonProps) {
  const {t} = useTranslation('app');
  const styles = useStyles();
  const icon = TAB_ICONS[name][isSelected ? 'active' : 'inactive'];
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      {name === 'Scan' ? (
        <View style={styles.scanButton}>
          <Icon name={icon} size={26} color="onAccent" />
        </View>
      ) : (
        <>
          <Icon name={icon} size={25} color={color} />
          <Text
            variant="badge"
            weight="semibold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.label}>
            {t(`tabs.${name}`)}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(theme => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  tab: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: {fontSize: 11},
  scanButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accentFill,
  },
}));
