import {layout, radius, space, themedStyles} from '../../styles';
import {Row, Text, Touchable} from '../base';

interface BandTabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function BandTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: BandTabsProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.track}>
      {tabs.map(tab => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.label}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[layout.fill, styles.tab, selected && styles.selected]}>
            <Text
              variant="label"
              align="center"
              weight={selected ? 'semibold' : 'medium'}
              color={selected ? 'band' : 'onBand'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.bandCard,
  },
  tab: {padding: space.xs, borderRadius: radius.field},
  selected: {backgroundColor: colors.onBand},
}));
