import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuKind, MenuSource, PublicMenu} from '../../../api/menus';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useAppDispatch} from '../../../store/hooks';
import {removeExpiredOrderLists} from '../../../store/orderListSlice';
import {createStyles} from '../../../theme/createStyles';
import {buildMenuRows, findMenuItem, listMenuKinds} from '../menuRows';
import {useMenuSubtitle} from '../useMenuSubtitle';
import {ItemSheet} from './ItemSheet';
import {MenuList} from './MenuList';
import {OrderBar} from './OrderBar';

interface MenuViewProps {
  menu: PublicMenu;
  source: MenuSource;
  initialKind?: MenuKind;
  highlightedItemId?: string;
  onRefresh: () => Promise<unknown>;
}

export function MenuView({
  menu,
  source,
  initialKind,
  highlightedItemId,
  onRefresh,
}: MenuViewProps) {
  const {t} = useTranslation('menu');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const subtitle = useMenuSubtitle(menu);
  const [chosenKind, setChosenKind] = useState(
    () => findMenuItem(menu, highlightedItemId)?.section.kind ?? initialKind,
  );
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [openItemId, setOpenItemId] = useState<string>();

  const kinds = useMemo(() => listMenuKinds(menu), [menu]);
  const kind =
    kinds.find(entry => entry === chosenKind) ?? kinds[0] ?? 'product';
  const searchLabel = t(kinds.includes('product') ? 'search' : 'searchList');
  const rows = useMemo(
    () =>
      buildMenuRows(menu, {
        kinds: query ? kinds : [kind],
        query: query ?? '',
        comboTitle: t('combos'),
      }),
    [menu, kinds, kind, query, t],
  );

  useEffect(() => {
    dispatch(removeExpiredOrderLists());
  }, [dispatch]);

  return (
    <Screen
      title={menu.venue.name}
      subtitle={subtitle}
      isScrollable={false}
      contentStyle={styles.content}
      actions={
        kinds.length > 0 && (
          <IconButton
            icon={query === null ? 'magnify' : 'close'}
            label={query === null ? searchLabel : t('closeSearch')}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        )
      }>
      {query !== null && (
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={searchLabel}
          style={styles.control}
        />
      )}
      {query === null && kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map(value => ({value, label: t(`kinds.${value}`)}))}
          value={kind}
          onChange={setChosenKind}
          style={styles.control}
        />
      )}
      <MenuList
        key={query === null ? kind : 'search'}
        venue={menu.venue}
        kind={kind}
        rows={rows}
        isPreview={'businessId' in source}
        query={query}
        highlightedItemId={query === null ? highlightedItemId : undefined}
        onOpenItem={setOpenItemId}
        onRefresh={onRefresh}
      />
      <OrderBar menu={menu} source={source} />
      <ItemSheet
        venue={menu.venue}
        entry={openItemId ? findMenuItem(menu, openItemId) : undefined}
        onClose={() => setOpenItemId(undefined)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  // The list and the order bar clear the home bar themselves.
  content: {paddingBottom: 0},
  control: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
}));
