import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View, type ViewStyle} from 'react-native';
import {layout, radius, themedStyles} from '../../styles';
import {Icon} from '../base';

interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  size: Pick<ViewStyle, 'width' | 'height'>;
}

export function Picture({uri, fit, size}: PictureProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [unreadable, setUnreadable] = useState<string>();
  const broken = unreadable === uri;
  return (
    <View
      accessible
      role="img"
      aria-label={t(broken ? 'photo.unreadable' : 'photo.chosen')}
      style={[layout.centred, styles.frame, size]}>
      {broken ? (
        <Icon name="alert-circle-outline" size={28} color="secondary" />
      ) : (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode={fit}
          resizeMethod="resize"
          onError={() => setUnreadable(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: tints.grey.fill,
  },
}));
