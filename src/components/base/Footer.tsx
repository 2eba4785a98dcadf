import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space, themedStyles} from '../../styles';
import {useToastsAbove} from './OverlayProvider';

export function Footer({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsAbove(useIsFocused() ? height : 0);
  return (
    <View
      testID="footer"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, {paddingBottom: Math.max(0, bottom - space.md)}]}>
      {/* With large text and the keyboard open, a footer can outgrow its room. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  footer: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.card,
  },
  content: {gap: space.sm, paddingVertical: space.md},
}));
