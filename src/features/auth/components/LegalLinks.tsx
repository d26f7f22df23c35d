import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCity} from '../../../api/city';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useOpenUrl} from '../../../components/useOpenUrl';

/** Renders the documents that this deployment has configured. */
export function LegalLinks() {
  const {t} = useTranslation('auth');
  const openUrl = useOpenUrl();
  const city = useCity().data;
  const documents = [
    {label: t('legal.terms'), url: city?.terms_url},
    {label: t('legal.privacy'), url: city?.privacy_url},
  ];

  return (
    <View>
      {Boolean(city?.terms_url) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('email.legalNotice')}
        </Text>
      )}
      <View style={styles.links}>
        {documents.map(({label, url}) =>
          url ? (
            <Button
              key={label}
              variant="plain"
              size="small"
              label={label}
              onPress={() => openUrl(url)}
            />
          ) : null,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
