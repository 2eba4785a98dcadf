import {StyleSheet} from 'react-native';
import type {ReactNode} from 'react';
import {space, useDisplay, type Ink} from '../../styles';
import {Card, TouchableCard} from './Card';
import {Figure} from './Figure';
import {Row} from './Flex';
import {Text} from './Text';
import {widthInEms} from '../../utils/textWidth';

const SMALLEST_FIGURE = 13;

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  color?: Ink;
  onPress?(): void;
}

export function StatTiles(props: {gap?: 'sm'; children: ReactNode}) {
  return <Row wrap gap="md" align="stretch" {...props} />;
}

export function StatTile({label, value, note, color, onPress}: StatTileProps) {
  // A long figure moves its tile to the next line before it would shrink past reading.
  const style = [
    styles.tile,
    useDisplay().largeText
      ? styles.alone
      : {minWidth: 2 * space.md + widthInEms(value) * SMALLEST_FIGURE},
  ];
  const content = (
    <>
      <Text variant="caption" color="secondary" numberOfLines={3}>
        {label}
      </Text>
      <Figure variant="heading" weight="semibold" color={color}>
        {value}
      </Figure>
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <TouchableCard
      label={[label, value, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}>
      {content}
    </TouchableCard>
  ) : (
    <Card style={style}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, justifyContent: 'flex-start', padding: space.md, gap: 2},
  alone: {minWidth: '100%'},
});
