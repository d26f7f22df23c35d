import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Account} from '../../../api/account';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {HeroCard} from '../../../components/HeroCard';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';
import {NameSheet} from './NameSheet';
import {PassportTotals} from './PassportTotals';

export function AccountCard({account}: {account: Account}) {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const [isEditingName, setIsEditingName] = useState(false);
  const isLayoutCompact = useIsLayoutCompact();

  const identity = (
    <View style={!isLayoutCompact && styles.identityInHeader}>
      <Text variant="figure" color="onImage">
        {account.display_name || t('addName')}
      </Text>
      <Text
        variant="caption"
        color="onImage"
        numberOfLines={1}
        ellipsizeMode="middle">
        {account.email}
      </Text>
    </View>
  );

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.avatar}>
          <Avatar name={account.display_name || account.email} size={56} />
        </View>
        {!isLayoutCompact && identity}
        <IconButton
          icon="pencil-outline"
          variant="floating"
          label={t('settings.nameTitle')}
          onPress={() => setIsEditingName(true)}
        />
      </View>
      {isLayoutCompact && identity}
      {account.role === 'admin' && (
        <Badge tone="image" icon="shield-star" label={t('editorBadge')} />
      )}
      <PassportTotals />
      {isEditingName && (
        <NameSheet
          currentName={account.display_name}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </HeroCard>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {gap: spacing.lg},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    justifyContent: 'space-between',
  },
  identityInHeader: {flex: 1},
  avatar: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onImage,
  },
}));
