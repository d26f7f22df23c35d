import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {HeroCard} from '../../../components/HeroCard';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {ThemeProvider} from '../../../theme/ThemeProvider';

export function GuestCard() {
  const {t} = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeroCard watermark="stamper">
      <Text
        role="heading"
        variant="figure"
        color="onImage"
        style={styles.title}>
        {t('guest.title')}
      </Text>
      <Text color="onImage">{t('guest.message')}</Text>
      {/* The card is blue in both themes, so its button is white in both. */}
      <ThemeProvider scheme="light">
        <Button
          variant="secondary"
          label={t('common:actions.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      </ThemeProvider>
    </HeroCard>
  );
}

const useStyles = createStyles(({spacing}) => ({
  title: {marginTop: spacing.xxl},
  button: {marginTop: spacing.md},
}));
