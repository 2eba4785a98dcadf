import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {layout, space} from '../../styles';
import {Row} from './Flex';
import {Pill} from './Pill';
import {Text} from './Text';

export function SectionHeader({
  title,
  note,
  count,
}: {
  title: string;
  note?: string;
  count?: number;
}) {
  const format = useFormat();
  return (
    <Row style={styles.header}>
      <Row fill spread wrap style={styles.titles}>
        <Text variant="cardTitle" role="heading" style={layout.shrink}>
          {title}
        </Text>
        {note ? (
          <Text variant="small" color="secondary" style={layout.shrink}>
            {note}
          </Text>
        ) : null}
      </Row>
      {count !== undefined && (
        <Pill tint="indigo" label={format.number(count)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.sm, paddingHorizontal: space.xs},
  titles: {rowGap: 0},
});
