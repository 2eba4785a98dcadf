import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Contents} from '../../store/backup/contents';
import {radius, space, themedStyles, useDisplay} from '../../styles';
import {Row, Text} from '../base';

const KINDS = [
  'items',
  'photos',
  'categories',
  'goals',
  'sandboxes',
  'scenarioRuns',
] as const;

export function ContentsGrid({contents}: {contents: Contents}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {cramped} = useDisplay();
  return (
    <Row wrap align="stretch">
      {KINDS.map(kind => (
        <View
          key={kind}
          accessible
          style={[styles.tile, cramped && styles.half]}>
          <Text variant="caption" color="secondary">
            {t(`backup.contents.${kind}`)}
          </Text>
          <Text variant="heading" weight="semibold">
            {format.number(contents[kind])}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  half: {flexBasis: '45%'},
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
