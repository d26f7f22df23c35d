import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCity} from '../../../api/city';
import {Banner} from '../../../components/Banner';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Viewfinder} from '../../../components/Viewfinder';
import {usePlatform} from '../../../platform/PlatformContext';
import {colorsByScheme} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {parseTableLink} from '../../../utils/tableCodes';

interface TableCodeScannerProps {
  onTableCode: (tableCode: string) => void;
  onUnavailable: () => void;
}

export function TableCodeScanner({
  onTableCode,
  onUnavailable,
}: TableCodeScannerProps) {
  const {t} = useTranslation(['scan', 'menu']);
  const styles = useStyles();
  const {QrScanner, configuration, haptics} = usePlatform();
  const {data: city} = useCity();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  // The scanner reports a code in every frame, and each code is handled once.
  const lastValueRef = useRef<string>(null);

  const resetResult = useCallback(() => {
    lastValueRef.current = null;
    setIsForeignCode(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      resetResult();
      return () => setIsTorchOn(false);
    }, [resetResult]),
  );

  function handleCodeScanned(value: string) {
    if (value === lastValueRef.current) {
      return;
    }
    lastValueRef.current = value;
    const {appLinkOrigin} = configuration;
    const baseUrls = [appLinkOrigin, city?.public_base_url ?? appLinkOrigin];
    const tableCode = parseTableLink(value, baseUrls);
    haptics.trigger(tableCode ? 'success' : 'warning');
    setIsForeignCode(!tableCode);
    if (tableCode) {
      onTableCode(tableCode);
    }
  }

  return (
    <View style={styles.frame}>
      <QrScanner
        isActive={isFocused}
        isTorchOn={isTorchOn}
        onCodeScanned={handleCodeScanned}
        onUnavailable={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        variant={isTorchOn ? 'accent' : 'floating'}
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={t(isTorchOn ? 'torchOff' : 'torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
      <Viewfinder tone={isForeignCode ? 'warning' : 'neutral'} />
      <View style={styles.status}>
        {isForeignCode ? (
          <Banner
            tone="warning"
            message={t('menu:errors.unknown_table_code')}
            onDismiss={resetResult}
          />
        ) : (
          <View style={styles.hint}>
            <Text variant="label" color="onImage" align="center">
              {t('viewfinder')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  frame: {
    flex: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: 64,
    borderRadius: radii.hero,
    backgroundColor: colorsByScheme.dark.surface,
  },
  torch: {position: 'absolute', top: spacing.md, right: spacing.md},
  status: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    left: spacing.md,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.imageScrim,
  },
}));
