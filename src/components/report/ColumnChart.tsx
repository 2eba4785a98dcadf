import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {useWidth} from '../../hooks/useWidth';
import {fonts, typeScale, useDisplay, useTheme} from '../../styles';
import {drawColumnChart} from './drawings/columnChart';
import type {ColumnChartView} from './view';

const HEIGHT_WITHOUT_TEXT = 62;

export function ColumnChart({chart}: {chart: ColumnChartView}) {
  const {colors} = useTheme();
  const {textScale} = useDisplay();
  const {width, onLayout} = useWidth();
  const fontSize = typeScale.caption.fontSize * textScale;
  const height = HEIGHT_WITHOUT_TEXT + 2 * fontSize;
  return (
    <View aria-hidden style={{height}} onLayout={onLayout}>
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
