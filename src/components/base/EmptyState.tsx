import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tint} from '../../styles';
import {Stack} from './Flex';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tint?: Tint;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tint = 'indigo',
  children,
}: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" style={styles.frame}>
      <IconBadge icon={icon} tint={tint} size={88} />
      <Stack style={styles.words}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text variant="label" color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {paddingVertical: space.xxl},
  words: {width: '100%', maxWidth: 320},
});
