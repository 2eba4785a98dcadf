import type {ReactNode} from 'react';
import {View} from 'react-native';
import {layout, space, themedStyles} from '../../styles';

/** More of the band, which stays under the top bar while a list scrolls. */
export function PinnedBand({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={layout.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  band: {paddingBottom: space.lg, backgroundColor: colors.band},
}));
