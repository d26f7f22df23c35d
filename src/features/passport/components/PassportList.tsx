import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import type {Passport} from '../../../api/passport';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {createStyles} from '../../../theme/createStyles';
import {buildPassportRows} from '../passportRows';
import {PassportTile} from './PassportTile';
import {RewardRow} from './RewardRow';

interface PassportListProps {
  passport: Passport | undefined;
  header: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/**
 * The rewards and stamp cards, virtualised. It is not a `FlashList`, because a
 * recycled tile would animate another card's stamps as if they were new.
 */
export function PassportList({
  passport,
  header,
  footer,
  onRefresh,
}: PassportListProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={passport ? buildPassportRows(passport) : []}
      keyExtractor={({kind, item}) => `${kind}:${item.id}`}
      renderItem={({item: row}) => (
        <View style={styles.row}>
          {row.kind === 'tile' ? (
            <PassportTile card={row.item} />
          ) : (
            <RewardRow row={row} />
          )}
        </View>
      )}
      initialNumToRender={6}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[styles.row, styles.section]}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.section}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  row: {paddingBottom: spacing.lg},
  section: {gap: spacing.lg},
}));
