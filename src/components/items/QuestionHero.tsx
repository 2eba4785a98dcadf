import {View} from 'react-native';
import type {Item} from '../../rules/records';
import {radius, space, themedStyles, useDisplay} from '../../styles';
import {shortName} from '../../utils/shortName';
import {Stack, Text} from '../base';
import {ItemBadge} from './ItemBadge';

export function QuestionHero({
  item,
  question,
  facts,
}: {
  item: Item;
  question: string;
  facts: (string | undefined)[];
}) {
  const styles = useStyles();
  const {cramped} = useDisplay();
  const onLines = cramped || shortName(item.name) !== item.name;
  return (
    <Stack align="center" style={styles.hero}>
      <View style={styles.ring}>
        <ItemBadge item={item} size={88} />
      </View>
      <Text
        variant="figure"
        color="onBand"
        align="center"
        role="heading"
        style={styles.question}>
        {question}
      </Text>
      <Text variant="label" color="onBand" align="center">
        {[item.name, ...facts.filter(Boolean)].join(onLines ? '\n' : ' · ')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  hero: {paddingBottom: space.md},
  ring: {
    padding: 3,
    marginBottom: space.xs,
    borderWidth: 2.5,
    borderRadius: radius.round,
    borderColor: colors.onBand,
  },
  question: {fontSize: 32, lineHeight: 40},
}));
