import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useCameraAccess} from '../../services/useCameraAccess';
import {CameraRequest} from './components/CameraRequest';
import {TableCodeForm} from './components/TableCodeForm';
import {TableCodeScanner} from './components/TableCodeScanner';

export function ScanScreen({navigation}: ScreenProps<'Scan'>) {
  const {t} = useTranslation(['scan', 'common']);
  const camera = useCameraAccess();
  const [isTypingChosen, setIsTypingChosen] = useState(false);
  const isCameraUsable =
    camera.status !== 'denied' && camera.status !== 'unavailable';
  const isTyping = isTypingChosen || !isCameraUsable;

  function openMenu(tableCode: string) {
    navigation.navigate('TableMenu', {tableCode});
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} headerVariant="large">
      {camera.status === 'denied' && (
        <Banner
          tone="neutral"
          icon="camera-off-outline"
          message={t('denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: camera.openSettings,
          }}
        />
      )}
      {camera.status === 'unavailable' && (
        <Banner
          tone="neutral"
          icon="camera-off-outline"
          message={t('unavailable')}
        />
      )}
      {isTyping && (
        <TableCodeForm autoFocus={isTypingChosen} onSubmit={openMenu} />
      )}
      {!isTyping && camera.status === 'undetermined' && (
        <CameraRequest onAllow={camera.requestAccess} />
      )}
      {!isTyping && camera.status === 'ready' && (
        <TableCodeScanner
          onTableCode={openMenu}
          onUnavailable={camera.markUnavailable}
        />
      )}
      {isCameraUsable && camera.status !== 'checking' && (
        <Button
          variant="secondary"
          icon={isTyping ? 'qrcode-scan' : 'keyboard-outline'}
          label={t(isTyping ? 'useCamera' : 'typeCode')}
          onPress={() => setIsTypingChosen(!isTyping)}
        />
      )}
    </Screen>
  );
}
