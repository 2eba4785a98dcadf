import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While a screen is in a mode, such as searching, Android's Back leaves the mode and not the screen. */
export function useAndroidBack(inMode: boolean, leaveMode: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (!inMode || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          leaveMode();
          return true;
        },
      );
      return () => subscription.remove();
    }, [inMode, leaveMode]),
  );
}
