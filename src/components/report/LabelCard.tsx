import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {space} from '../../styles';
import {BandCard, Stack, Text} from '../base';
import {drawLabelPicture} from './drawings/labelPicture';
import type {LabelView} from './view';

export function LabelCard({picture, title, reason}: LabelView) {
  return (
    <BandCard style={styles.card}>
      <View aria-hidden>
        <SvgXml xml={drawLabelPicture(picture, 64).source} />
      </View>
      <Stack fill gap="xs">
        <Text
          variant="title"
          weight="light"
          color="onBand"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="onBand">
          {reason}
        </Text>
      </Stack>
    </BandCard>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  title: {fontSize: 28, lineHeight: 32, letterSpacing: -0.7},
});
