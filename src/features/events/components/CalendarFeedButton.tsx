import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCityCalendarUrl} from '../../../api/events';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {usePlatform} from '../../../platform/PlatformContext';

/** Offers the city's calendar feed. Sharing the link serves phones without a `webcal` handler. */
export function CalendarFeedButton() {
  const {t} = useTranslation('events');
  const {sharing} = usePlatform();
  const openUrl = useOpenUrl();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="calendar-sync-outline"
        variant="plain"
        color="accent"
        label={t('feed.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('feed.title')}
        footer={
          <>
            <Button
              label={t('feed.subscribe')}
              icon="calendar-plus"
              onPress={() =>
                openUrl(getCityCalendarUrl().replace(/^https?/, 'webcal'))
              }
            />
            <Button
              label={t('feed.share')}
              icon="share-variant-outline"
              variant="secondary"
              onPress={() => sharing.shareText(getCityCalendarUrl())}
            />
          </>
        }>
        <Text color="textSecondary">{t('feed.message')}</Text>
      </BottomSheet>
    </>
  );
}
