import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {EditorRow} from '../editorMenu';
import {EditorComboCard} from './EditorComboCard';
import {EditorItemCard} from './EditorItemCard';

interface EditorListRowProps {
  businessId: string;
  row: EditorRow;
}

export function EditorListRow({businessId, row}: EditorListRowProps) {
  const {t} = useTranslation(['menuEditor', 'menu']);
  const navigation = useNavigation();

  switch (row.type) {
    case 'section': {
      const {id: sectionId, name, kind, course, items} = row.section;
      const role =
        kind === 'product' ? t(`courses.${course}`) : t(`kinds.${kind}`);
      return (
        <Heading
          title={name}
          detail={`${role} · ${t('itemCount', {count: items.length})}`}>
          <IconButton
            icon="pencil-outline"
            variant="plain"
            label={t('section.editLabel', {name})}
            onPress={() =>
              navigation.navigate('MenuSectionEditor', {businessId, sectionId})
            }
          />
          <IconButton
            icon="plus"
            color="accent"
            label={t('item.addLabel', {name})}
            onPress={() =>
              navigation.navigate('MenuItemEditor', {businessId, sectionId})
            }
          />
        </Heading>
      );
    }
    case 'comboHeading':
      return (
        <Heading title={t('menu:combos')} detail={t('combo.hint')}>
          <IconButton
            icon="plus"
            color="accent"
            label={t('combo.add')}
            onPress={() => navigation.navigate('ComboEditor', {businessId})}
          />
        </Heading>
      );
    case 'item':
      return (
        <View style={styles.card}>
          <EditorItemCard
            businessId={businessId}
            section={row.section}
            item={row.item}
          />
        </View>
      );
    case 'combo':
      return (
        <View style={styles.card}>
          <EditorComboCard businessId={businessId} combo={row.combo} />
        </View>
      );
  }
}

interface HeadingProps {
  title: string;
  detail: string;
  children: ReactNode;
}

function Heading({title, detail, children}: HeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 14,
    paddingBottom: 10,
  },
  titles: {flex: 1},
  card: {paddingBottom: 10},
});
