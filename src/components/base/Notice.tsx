import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useFills, type Tint} from '../../styles';
import {Stack} from './Flex';
import {Icon, type IconName} from './Icon';
import {RichText, type RichMessage} from './RichText';
import {Text} from './Text';
import {Touchable} from './Touchable';

type NoticeProps = {icon: IconName; tint: Tint; children?: ReactNode} & (
  | {message: string; onPress?(): void}
  | {message: RichMessage; onPress?: undefined}
);

/** A tinted box with one finding. With `onPress` it leads somewhere. */
export function Notice({icon, tint, message, onPress, children}: NoticeProps) {
  const style = [styles.notice, useFills()[tint]];
  const content = (
    <>
      <Icon name={icon} color={tint} />
      <Stack fill>
        {typeof message === 'string' ? (
          <Text variant="small" color={tint}>
            {message}
          </Text>
        ) : (
          <RichText variant="small" color={tint} {...message} />
        )}
        {children}
      </Stack>
    </>
  );
  return onPress ? (
    <Touchable label={message} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tint} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
