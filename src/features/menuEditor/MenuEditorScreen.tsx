import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EditorMenu} from '../../api/menuEditor';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useRefreshControl} from '../../components/useRefreshControl';
import {createStyles} from '../../theme/createStyles';
import {EditorListRow} from './components/EditorListRow';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {EditorOverview} from './components/EditorOverview';
import {buildEditorRows, countUndeclaredSizes} from './editorMenu';

export function MenuEditorScreen({route}: ScreenProps<'MenuEditor'>) {
  const {t} = useTranslation('menuEditor');
  const {businessId} = route.params;
  return (
    <EditorMenuLoader businessId={businessId} title={t('title')}>
      {(menu, refetch) =>
        menu.sections.length + menu.combos.length > 0 ? (
          <MenuEditor businessId={businessId} menu={menu} onRefresh={refetch} />
        ) : (
          <EmptyMenu businessId={businessId} />
        )
      }
    </EditorMenuLoader>
  );
}

function EmptyMenu({businessId}: {businessId: string}) {
  const {t} = useTranslation('menuEditor');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.import'),
          icon: 'file-excel-outline',
          onPress: () => navigation.navigate('MenuImport', {businessId}),
        }}
        secondaryAction={{
          label: t('section.add'),
          onPress: () => navigation.navigate('MenuSectionEditor', {businessId}),
        }}
      />
    </Screen>
  );
}

interface MenuEditorProps {
  businessId: string;
  menu: EditorMenu;
  onRefresh: () => Promise<unknown>;
}

function MenuEditor({businessId, menu, onRefresh}: MenuEditorProps) {
  const {t} = useTranslation(['menuEditor', 'menu']);
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [isUndeclaredChosen, setIsUndeclaredChosen] = useState(false);

  const undeclaredCount = countUndeclaredSizes(menu);
  const isUndeclaredOnly =
    isUndeclaredChosen && undeclaredCount > 0 && query === null;
  const rows = buildEditorRows(menu, {query: query ?? '', isUndeclaredOnly});
  const itemCount = menu.sections.flatMap(section => section.items).length;

  return (
    <Screen
      title={t('title')}
      subtitle={t('itemCount', {count: itemCount})}
      isScrollable={false}
      actions={
        <>
          {query === null && (
            <IconButton
              icon="eye-outline"
              label={t('tools.preview')}
              onPress={() => navigation.navigate('MenuPreview', {businessId})}
            />
          )}
          <IconButton
            icon={query === null ? 'magnify' : 'close'}
            label={t(query === null ? 'search' : 'menu:closeSearch')}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        </>
      }
      toolbar={
        query !== null && (
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('search')}
            style={styles.search}
          />
        )
      }
      footer={
        query === null && (
          <View style={styles.footer}>
            <Button
              variant="secondary"
              label={t('section.add')}
              onPress={() =>
                navigation.navigate('MenuSectionEditor', {businessId})
              }
              style={styles.footerButton}
            />
            <Button
              icon="plus"
              label={t('item.add')}
              disabled={menu.sections.length === 0}
              onPress={() =>
                navigation.navigate('MenuItemEditor', {businessId})
              }
              style={styles.footerButton}
            />
          </View>
        )
      }>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item: row}) => (
          <EditorListRow businessId={businessId} row={row} />
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query === null ? (
            <EditorOverview
              businessId={businessId}
              menu={menu}
              undeclaredCount={undeclaredCount}
              isUndeclaredOnly={isUndeclaredOnly}
              onUndeclaredOnlyChange={setIsUndeclaredChosen}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t('menu:noResults.title', {query})}
            message={t('menu:noResults.message')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  search: {marginHorizontal: spacing.gutter},
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  footerButton: {flexGrow: 1},
}));
