import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getTargetKey, getTargetTitle, type Target} from '../../../api/targets';
import {useWeekFormatter} from '../../../api/useWeekFormatter';
import {
  MAX_PIN_COUNT,
  useSavePins,
  type Pin,
  type PinList,
} from '../../../api/weeklyPicks';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ReorderableList} from '../../../components/ReorderableList';
import {SectionHeader} from '../../../components/SectionHeader';
import {TargetPicker} from '../../../components/TargetPicker';
import {PinRow} from './PinRow';

function getPinKey(pin: Pin): string {
  return getTargetKey(pin.target_type, pin.target_id);
}

/** Saves each change at once. */
export function PinListEditor({pinList}: {pinList: PinList}) {
  const {t} = useTranslation('weeklyPicks');
  const formatWeek = useWeekFormatter();
  const savePins = useSavePins();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {pins} = pinList;
  const addAction = {
    label: t('admin.addPin'),
    icon: 'pin-outline',
    onPress: () => setIsPickerOpen(true),
  } as const;

  const replacePins = (newPins: Pin[]) => savePins({...pinList, pins: newPins});

  const removePin = (key: string) =>
    replacePins(pins.filter(pin => getPinKey(pin) !== key));

  const getPinTitle = (pin: Pin) =>
    pin.target ? getTargetTitle(pin.target) : t('admin.unavailable');

  function toggleTarget(target: Target) {
    const pin = {
      target_type: target.type,
      target_id: target.summary.id,
      target,
    };
    return pins.map(getPinKey).includes(getPinKey(pin))
      ? removePin(getPinKey(pin))
      : replacePins([...pins, pin]);
  }

  return (
    <>
      <SectionHeader
        title={formatWeek(pinList.week_start)}
        detail={t('admin.pinCount', {
          count: pins.length,
          maxCount: MAX_PIN_COUNT,
        })}
      />
      {pins.length === 0 ? (
        <EmptyState
          icon="pin-outline"
          title={t('admin.emptyTitle')}
          message={t('admin.emptyMessage', {maxCount: MAX_PIN_COUNT})}
          action={addAction}
        />
      ) : (
        <>
          <ReorderableList
            items={pins}
            getKey={getPinKey}
            getLabel={getPinTitle}
            renderItem={pin => (
              <PinRow
                pin={pin}
                title={getPinTitle(pin)}
                onRemove={() => removePin(getPinKey(pin))}
              />
            )}
            onReorder={replacePins}
          />
          <Button
            {...addAction}
            variant="tinted"
            disabled={pins.length >= MAX_PIN_COUNT}
          />
        </>
      )}
      {isPickerOpen && (
        <TargetPicker
          title={t('admin.addPin')}
          selectedKeys={pins.map(getPinKey)}
          maxCount={MAX_PIN_COUNT}
          onToggle={toggleTarget}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
