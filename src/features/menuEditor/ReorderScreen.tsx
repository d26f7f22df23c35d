import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EditorMenu} from '../../api/menuEditor';
import {reorderWrite} from '../../api/menuEditorWrites';
import {useQueuedWrite} from '../../api/queuedWrites';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Photo} from '../../components/Photo';
import {ReorderableList} from '../../components/ReorderableList';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {getSectionVisual} from '../../theme/menuVisuals';
import {useIsTextLarge} from '../../theme/useIsTextLarge';
import {EditorMenuLoader} from './components/EditorMenuLoader';

export function ReorderScreen({route}: ScreenProps<'MenuReorder'>) {
  const {t} = useTranslation('menuEditor');
  const {businessId} = route.params;
  return (
    <EditorMenuLoader businessId={businessId} title={t('reorder.title')}>
      {menu => <MenuOrder businessId={businessId} menu={menu} />}
    </EditorMenuLoader>
  );
}

function MenuOrder({businessId, menu}: {businessId: string; menu: EditorMenu}) {
  const {t} = useTranslation('menuEditor');
  const isTextLarge = useIsTextLarge();
  const reorder = useQueuedWrite(reorderWrite);
  const [chosenSectionId, setChosenSectionId] = useState<string>();
  const section = menu.sections.find(({id}) => id === chosenSectionId);
  const entries = section
    ? section.items.map(({id, name, photo}) => ({
        id,
        name,
        photo,
        visual: getSectionVisual(section),
      }))
    : menu.sections.map(entry => ({
        id: entry.id,
        name: entry.name,
        photo: null,
        visual: getSectionVisual(entry),
      }));

  return (
    <Screen
      title={t('reorder.title')}
      subtitle={t('reorder.hint')}
      scrollKey={chosenSectionId}
      toolbar={
        <ChipRow>
          <Chip
            role="radio"
            label={t('reorder.sections')}
            isSelected={!section}
            onPress={() => setChosenSectionId(undefined)}
          />
          {menu.sections
            .filter(({items}) => items.length > 1)
            .map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === section?.id}
                onPress={() => setChosenSectionId(id)}
              />
            ))}
        </ChipRow>
      }>
      <OfflineBanner />
      <ReorderableList
        items={entries}
        getKey={entry => entry.id}
        getLabel={entry => entry.name}
        renderItem={({name, photo, visual}) => (
          <View style={styles.entry}>
            {!isTextLarge && <Photo image={photo} visual={visual} size={40} />}
            <Text weight="semibold" style={styles.name}>
              {name}
            </Text>
          </View>
        )}
        onReorder={ordered =>
          reorder({
            businessId,
            sectionId: section?.id ?? null,
            ids: ordered.map(({id}) => id),
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', alignItems: 'center', gap: 12},
  name: {flex: 1},
});
