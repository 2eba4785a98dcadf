import {StyleSheet} from 'react-native';
import {Bar, Row, Stack, Text} from '../base';
import type {TriggersView} from './view';

/** Laid out by column, so that the bars line up after the longest name at any text size. */
export function SourceBars({rows}: Pick<TriggersView['sources'], 'rows'>) {
  return (
    <Row aria-hidden gap="md" align="stretch">
      <Stack gap="xs">
        {rows.map(({label}) => (
          <Text key={label} variant="small" color="secondary">
            {label}
          </Text>
        ))}
      </Stack>
      <Stack fill gap="xs" style={styles.bars}>
        {rows.map(({label, parts}) => (
          <Bar key={label} parts={parts} whole={1} />
        ))}
      </Stack>
      <Stack gap="xs">
        {rows.map(({label, count}) => (
          <Text key={label} variant="small" weight="semibold" align="right">
            {count}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({bars: {justifyContent: 'space-around'}});
