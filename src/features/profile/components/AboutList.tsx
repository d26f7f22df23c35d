import {useTranslation} from 'react-i18next';

import {useCity} from '../../../api/city';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {usePlatform} from '../../../platform/PlatformContext';

export function AboutList() {
  const {t} = useTranslation(['profile', 'auth']);
  const {configuration} = usePlatform();
  const openUrl = useOpenUrl();
  const city = useCity().data;
  const links = [
    {
      icon: 'file-document-outline',
      title: t('auth:legal.terms'),
      url: city?.terms_url,
    },
    {
      icon: 'shield-lock-outline',
      title: t('auth:legal.privacy'),
      url: city?.privacy_url,
    },
    {
      icon: 'email-outline',
      title: t('settings.contact'),
      url: city?.contact_email && `mailto:${city.contact_email}`,
    },
  ] as const;

  return (
    <ListGroup title={t('settings.about')}>
      {links.map(({icon, title, url}) =>
        url ? (
          <ListRow
            key={icon}
            icon={icon}
            tone="neutral"
            title={title}
            onPress={() => openUrl(url)}
          />
        ) : null,
      )}
      <ListRow
        icon="information-outline"
        tone="neutral"
        title={t('settings.version')}
        value={configuration.appVersion}
      />
    </ListGroup>
  );
}
