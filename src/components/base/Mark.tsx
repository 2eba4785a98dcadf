import Svg, {Circle, Path} from 'react-native-svg';
import {inkOf, useTheme, type Ink} from '../../styles';

/** Afterwant's mark: a heart inside a clock's ring that has not yet closed. */
export function Mark({size, color = 'onBand'}: {size: number; color?: Ink}) {
  const ink = inkOf(useTheme(), color);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M24 4A20 20 0 1 1 5.2 17.2"
        fill="none"
        stroke={ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Circle cx={12.5} cy={7.6} r={2.6} fill={ink} />
      <Path
        d="M24 34.5c-.4 0-.8-.1-1.1-.4C17.6 30.2 14 27 14 22.3c0-3.2 2.4-5.6 5.4-5.6 2 0 3.6 1 4.6 2.6 1-1.6 2.6-2.6 4.6-2.6 3 0 5.4 2.4 5.4 5.6 0 4.7-3.6 7.9-8.9 11.8-.3.3-.7.4-1.1.4Z"
        fill={ink}
      />
    </Svg>
  );
}
