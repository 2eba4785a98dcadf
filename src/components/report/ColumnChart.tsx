import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {fonts, MAX_FONT_SCALE, typeScale, useTheme} from '../../styles';
import {drawColumnChart} from './drawings/columnChart';
import type {ColumnChartView} from './view';

const HEIGHT_WITHOUT_TEXT = 62;

export function ColumnChart({chart}: {chart: ColumnChartView}) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fontSize =
    typeScale.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const height = HEIGHT_WITHOUT_TEXT + 2 * fontSize;
  return (
    <View
      aria-hidden
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <SvgXml
          xml={
            drawColumnChart(chart, {
              width,
              height,
              fontSize,
              fontFamily: fonts.regular,
              colors,
            }).source
          }
        />
      )}
    </View>
  );
}
