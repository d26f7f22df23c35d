import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/client';
import {formatWrappableEmail} from '../utils/text';
import {Avatar} from './Avatar';
import {ListRow} from './ListRow';
import {useOpenUrl} from './useOpenUrl';

/** A business's owner as editors see them. A press starts an email. */
export function OwnerRow({owner}: {owner: Schemas['BusinessOwner']}) {
  const {t} = useTranslation('team');
  const openUrl = useOpenUrl();
  const {display_name: name, email} = owner;
  return (
    <ListRow
      leading={<Avatar name={name || email} size={36} />}
      title={name || t('unnamed')}
      subtitle={formatWrappableEmail(email)}
      onPress={() => openUrl(`mailto:${encodeURIComponent(email)}`)}
    />
  );
}
