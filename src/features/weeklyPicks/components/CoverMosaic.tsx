import {StyleSheet, View} from 'react-native';

import type {Target} from '../../../api/targets';
import {TargetPhoto} from './TargetPhoto';

/** The first target's photo, beside those of the next two. */
export function CoverMosaic({targets}: {targets: Target[]}) {
  const [leadTarget, ...otherTargets] = targets.slice(0, 3);
  return (
    <View style={styles.mosaic}>
      {leadTarget && (
        <TargetPhoto
          target={leadTarget}
          resolution="large"
          style={styles.lead}
        />
      )}
      {otherTargets.length > 0 && (
        <View style={styles.column}>
          {otherTargets.map(target => (
            <TargetPhoto
              key={target.summary.id}
              target={target}
              style={styles.tile}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {flex: 1, flexDirection: 'row', gap: 3},
  lead: {flex: 5},
  column: {flex: 3, gap: 3},
  tile: {flex: 1},
});
