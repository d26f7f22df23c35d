import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getTargetKey, getTargetTitle, type Target} from '../../../api/targets';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import {getTargetImagery} from '../../../components/targetImagery';
import {TargetPicker} from '../../../components/TargetPicker';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {contentVisuals} from '../../../theme/visuals';
import {type GuideControl, MAX_ITEM_COUNT} from '../guideForm';

interface GuideItemsFieldProps {
  control: GuideControl;
  guideId: string;
}

export function GuideItemsField({control, guideId}: GuideItemsFieldProps) {
  const {t} = useTranslation(['adminGuides', 'common']);
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const {
    fields: items,
    append,
    remove,
    move,
  } = useFieldArray({control, name: 'items'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedKeys = items.map(item =>
    getTargetKey(item.target_type, item.target_id),
  );
  const addAction = {
    label: t('items.add'),
    icon: 'plus',
    onPress: () => setIsPickerOpen(true),
  } as const;

  function toggleTarget(target: Target) {
    const index = selectedKeys.indexOf(
      getTargetKey(target.type, target.summary.id),
    );
    if (index >= 0) {
      remove(index);
    } else {
      append(
        {
          target_type: target.type,
          target_id: target.summary.id,
          target,
          note: '',
        },
        {shouldFocus: false},
      );
    }
  }

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('items.emptyTitle')}
          message={t('items.emptyMessage')}
          action={addAction}
        />
      ) : (
        <Button {...addAction} variant="secondary" />
      )}
      {items.map(({id, target, target_type: type}, index) => {
        const name = target ? getTargetTitle(target) : t('items.unavailable');
        return (
          <Card key={id} padding="compact" style={styles.card}>
            <View style={styles.heading}>
              {!isTextLarge && (
                <Photo
                  {...(target
                    ? getTargetImagery(target)
                    : {visual: contentVisuals[type]})}
                  size={48}
                />
              )}
              <View style={styles.titles}>
                <Text
                  variant="overline"
                  color="accent">{`${index + 1} · ${t(`common:targetTypes.${type}`)}`}</Text>
                <Text variant="cardTitle">{name}</Text>
              </View>
              <IconButton
                icon="close"
                variant="plain"
                label={t('items.remove', {name})}
                onPress={() => remove(index)}
              />
            </View>
            {!target && (
              <Banner tone="warning" message={t('items.unavailableHint')} />
            )}
            <View style={styles.controls}>
              <TextField
                control={control}
                name={`items.${index}.note`}
                label={t('items.note')}
                isOptional
                multiline
                minLineCount={2}
                style={styles.titles}
              />
              <View>
                <IconButton
                  icon="arrow-up"
                  variant="plain"
                  label={t('common:reorder.moveUp', {name})}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  variant="plain"
                  label={t('common:reorder.moveDown', {name})}
                  disabled={index === items.length - 1}
                  onPress={() => move(index, index + 1)}
                />
              </View>
            </View>
          </Card>
        );
      })}
      {isPickerOpen && (
        <TargetPicker
          title={t('items.add')}
          excludedKey={getTargetKey('guide', guideId)}
          selectedKeys={selectedKeys}
          maxCount={MAX_ITEM_COUNT}
          onToggle={toggleTarget}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  controls: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
}));
