import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Account} from '../../../api/account';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {NameSheet} from './NameSheet';

export function AccountCard({account}: {account: Account}) {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Card style={styles.card}>
      <Avatar name={account.display_name || account.email} size={52} />
      <View style={styles.texts}>
        <Text variant="section">{account.display_name || t('addName')}</Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle">
          {account.email}
        </Text>
        {account.role === 'admin' && (
          <Badge tone="reward" label={t('editorBadge')} style={styles.badge} />
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('settings.nameTitle')}
        onPress={() => setIsEditingName(true)}
      />
      {isEditingName && (
        <NameSheet
          currentName={account.display_name}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
}));
