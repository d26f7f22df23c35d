import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

export function MealHelperBanner({venueId}: {venueId: string}) {
  const {t} = useTranslation('menu');
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  const navigation = useNavigation();

  return (
    <Pressable
      aria-label={t('helper.title')}
      onPress={() => navigation.navigate('MealHelper', {venueId})}
      style={styles.banner}>
      <Gradient
        colors={gradients.feature}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <Icon name="creation" size={26} color="onImage" />
      <View style={styles.texts}>
        <Text variant="cardTitle" color="onImage">
          {t('helper.title')}
        </Text>
        <Text variant="caption" color="onImage">
          {t('helper.subtitle')}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="onImage" />
    </Pressable>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  texts: {flex: 1},
}));
