import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {takeAndroidBack} from '../utils/androidBack';

/** While a screen is in a mode, such as searching, Android's Back leaves the mode and not the screen. */
export function useAndroidBack(inMode: boolean, leaveMode: () => void) {
  useFocusEffect(
    useCallback(
      () => (inMode ? takeAndroidBack(leaveMode) : undefined),
      [inMode, leaveMode],
    ),
  );
}
