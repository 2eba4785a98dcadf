import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space, themedStyles} from '../../styles';
import {Hero, TopBar, type TopBarProps} from './Band';
import {Footer} from './Footer';

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls, and pads, itself. */
  list?: boolean;
}

export function Screen({children, hero, footer, list, ...bar}: ScreenProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const belowContent = footer ? space.lg : bottom + space.xl;
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...bar} />
      {list ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={layout.fill}>
          {hero ? <Hero>{hero}</Hero> : null}
          <View
            style={[
              layout.column,
              styles.content,
              {paddingBottom: belowContent},
            ]}>
            {children}
          </View>
        </ScrollView>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {paddingTop: space.lg, gap: space.md},
}));
