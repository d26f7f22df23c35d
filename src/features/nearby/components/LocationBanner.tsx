import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Banner} from '../../../components/Banner';
import {usePlatform} from '../../../platform/PlatformContext';
import type {PositionState} from '../../../services/usePosition';
import {createStyles} from '../../../theme/createStyles';

interface LocationBannerProps {
  status: PositionState['status'];
  onRequestPosition: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says why the city centre is shown. Renders nothing while there is a position. */
export function LocationBanner({
  status,
  onRequestPosition,
  style,
}: LocationBannerProps) {
  const {t} = useTranslation('nearby');
  const styles = useStyles();
  const {permissions} = usePlatform();
  const [isDismissed, setIsDismissed] = useState(false);

  if (status === 'ready' || status === 'locating' || isDismissed) {
    return null;
  }
  return (
    <View style={[styles.ground, style]}>
      <Banner
        tone="accent"
        icon="crosshairs-off"
        message={t(`location.${status}.message`)}
        action={{
          label: t(`location.${status}.action`),
          onPress:
            status === 'denied'
              ? () => permissions.openSettings()
              : onRequestPosition,
        }}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  // A banner is translucent, and the map must not show through its text.
  ground: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
