import {StyleSheet} from 'react-native';
import {space, type Ink} from '../../styles';
import {Card, TouchableCard} from './Card';
import {Figure} from './Figure';
import {Text} from './Text';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  color?: Ink;
  onPress?(): void;
}

/** Tiles share a `<Row align="stretch">` equally. */
export function StatTile({label, value, note, color, onPress}: StatTileProps) {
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
      style={styles.tile}>
      {content}
    </TouchableCard>
  ) : (
    <Card style={styles.tile}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, justifyContent: 'flex-start', padding: space.md, gap: 2},
});
