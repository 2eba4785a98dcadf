import {BackHandler, Platform} from 'react-native';

/** Takes Android's Back until what it gives is called, as an effect does on its way out. */
export function takeAndroidBack(onBack: () => void) {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
