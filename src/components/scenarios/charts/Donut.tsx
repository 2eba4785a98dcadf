import {View} from 'react-native';
import Svg, {Circle, Text as SvgText} from 'react-native-svg';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, sum, type Money} from '../../../rules/money';
import {
  fonts,
  layout,
  useChartText,
  useTheme,
  type ColorName,
} from '../../../styles';
import {widthInEms} from '../../../utils/textWidth';
import {Stack} from '../../base';
import {LegendRow} from './Legend';

export interface Slice {
  label: string;
  amount: Money;
  color: ColorName;
}

const SIZE = 168;
const CENTRE = SIZE / 2;
const THICKNESS = 20;
const HOLE = SIZE - 2 * THICKNESS - 12;
const RADIUS = CENTRE - THICKNESS / 2;
const ROUND = 2 * Math.PI * RADIUS;

/** The ring names its largest slice. The rows under it are the same chart in words. */
export function Donut({slices}: {slices: readonly Slice[]}) {
  const {colors} = useTheme();
  const format = useFormat();
  const chartText = useChartText();
  const drawn = slices.filter(({amount}) => decimal(amount).gt(0));
  const amounts = drawn.map(({amount}) => amount);
  const total = sum(amounts);
  const arcs = drawn.map((slice, index) => ({
    ...slice,
    share: decimal(slice.amount).div(total).toNumber(),
    start: sum(amounts.slice(0, index)).div(total).toNumber(),
  }));
  const [largest] = [...arcs].sort((a, b) => b.share - a.share);
  const gap = arcs.length > 1 ? 2 : 0;
  const ring = {
    cx: CENTRE,
    cy: CENTRE,
    r: RADIUS,
    fill: 'none',
    strokeWidth: THICKNESS,
  };
  return (
    <Stack gap="lg">
      <View aria-hidden style={layout.centred}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.map(({label, color, share, start}) => (
            <Circle
              key={label}
              {...ring}
              stroke={colors[color]}
              strokeDasharray={`${Math.max(1, share * ROUND - gap)} ${ROUND}`}
              transform={`rotate(${start * 360 - 90} ${CENTRE} ${CENTRE})`}
            />
          ))}
          {largest ? (
            <>
              <SvgText
                x={CENTRE}
                y={CENTRE + 4}
                textAnchor="middle"
                fontFamily={fonts.light}
                fontSize={30}
                fill={colors.text}>
                {format.percent(largest.share)}
              </SvgText>
              <SvgText
                {...chartText}
                x={CENTRE}
                y={CENTRE + 11 + chartText.fontSize}
                fontSize={Math.min(
                  chartText.fontSize,
                  HOLE / widthInEms(largest.label),
                )}
                textAnchor="middle"
                fill={colors.secondary}>
                {largest.label}
              </SvgText>
            </>
          ) : (
            <Circle {...ring} stroke={colors.rule} />
          )}
        </Svg>
      </View>
      <Stack>
        {arcs.map(({label, color, amount}) => (
          <LegendRow
            key={label}
            swatch={color}
            label={label}
            value={format.money(amount)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
