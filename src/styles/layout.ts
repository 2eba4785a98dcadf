import {StyleSheet} from 'react-native';
import {COLUMN_WIDTH, radius, space} from './tokens';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  round: {borderRadius: radius.round},
  centred: {alignItems: 'center', justifyContent: 'center'},
  /** The page margins, and a centred column on a tablet. */
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.page,
  },
});
