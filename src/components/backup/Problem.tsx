import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Notice} from '../base';

export function Problem({message}: {message: string}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="alert">
      <Notice icon="alert-circle-outline" tint="red" message={message} />
    </View>
  );
}
