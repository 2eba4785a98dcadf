import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Mark} from '../components/base';
import {layout, themedStyles, useTheme} from '../styles';

const SLOW_AFTER_MS = 800;

/** Continues the launch screen, and shows that it is waiting only when the storage is slow. */
export function LoadingScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[layout.fill, layout.centred, styles.page]}>
      <Mark size={96} />
      {slow && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onBand}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {backgroundColor: colors.band},
  spinner: {position: 'absolute', bottom: '25%'},
}));
