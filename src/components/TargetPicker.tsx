import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlaces} from '../api/places';
import {type SearchHit, useSearch} from '../api/search';
import {getTargetKey, getTargetTitle, type Target} from '../api/targets';
import {createStyles} from '../theme/createStyles';
import {useDebouncedValue} from '../utils/useDebouncedValue';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {IconButton} from './IconButton';
import {QueryBoundary} from './QueryBoundary';
import {SearchField} from './SearchField';
import {TargetRow} from './TargetRow';

interface SelectionProps {
  /** Results of `getTargetKey`. */
  selectedKeys: readonly string[];
  /** Once this many are selected, the other rows cannot be added. */
  maxCount: number;
  /** Called to add a target, or to remove a selected one. */
  onToggle: (target: Target) => void;
}

interface TargetPickerProps extends SelectionProps {
  title: string;
  /** A target that is never offered, such as the guide that is being edited. */
  excludedKey?: string;
  onClose: () => void;
}

/** A sheet that searches the city's published content. Mount it while it is open. */
export function TargetPicker({
  title,
  excludedKey,
  onClose,
  ...selection
}: TargetPickerProps) {
  const {t} = useTranslation(['targetPicker', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const searchQuery = useSearch(
    {
      text: searchText,
      order: 'relevance',
      position: null,
      isOpenNow: false,
      excludedAllergens: [],
    },
    undefined,
  );
  const places = usePlaces().data ?? [];
  const suggestions = places
    .map((summary): Target => ({type: 'place', summary}))
    .filter(isOffered);

  function isOffered(hit: SearchHit): hit is Target {
    return (
      hit.type !== 'product' &&
      getTargetKey(hit.type, hit.summary.id) !== excludedKey
    );
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={t('selectedCount', {
        count: selection.selectedKeys.length,
        limit: selection.maxCount,
      })}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <SearchField
        value={text}
        placeholder={t('search')}
        maxLength={100}
        onChangeText={setText}
      />
      <View style={styles.results}>
        {searchText ? (
          <QueryBoundary query={searchQuery}>
            {responses => (
              <TargetChoices
                {...selection}
                targets={responses
                  .flatMap(({pages}) => pages)
                  .flatMap(({results}) => results)
                  .filter(isOffered)}
                emptyReason="noResults"
              />
            )}
          </QueryBoundary>
        ) : (
          <TargetChoices
            {...selection}
            targets={suggestions}
            emptyReason="noText"
          />
        )}
      </View>
    </BottomSheet>
  );
}

interface TargetChoicesProps extends SelectionProps {
  targets: Target[];
  emptyReason: 'noText' | 'noResults';
}

function TargetChoices({
  targets,
  emptyReason,
  selectedKeys,
  maxCount,
  onToggle,
}: TargetChoicesProps) {
  const {t} = useTranslation('targetPicker');
  if (targets.length === 0) {
    // The wrapper keeps the message at the top, clear of the keyboard.
    return (
      <View>
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t(`${emptyReason}.title`)}
          message={t(`${emptyReason}.message`)}
        />
      </View>
    );
  }

  return targets.map(target => {
    const key = getTargetKey(target.type, target.summary.id);
    const isSelected = selectedKeys.includes(key);
    const canToggle = isSelected || selectedKeys.length < maxCount;
    return (
      <TargetRow
        key={key}
        target={target}
        onPress={() => canToggle && onToggle(target)}
        action={
          <IconButton
            icon={isSelected ? 'check-circle' : 'plus-circle-outline'}
            variant="plain"
            color={isSelected ? 'success' : 'accent'}
            label={t(isSelected ? 'remove' : 'add', {
              name: getTargetTitle(target),
            })}
            disabled={!canToggle}
            onPress={() => onToggle(target)}
          />
        }
      />
    );
  });
}

const useStyles = createStyles(({spacing}) => ({
  // The minimum keeps the search field from jumping as the number of results changes.
  results: {minHeight: 520, gap: spacing.sm},
}));
