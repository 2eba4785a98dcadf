import {layout, radius, space, themedStyles} from '../../styles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function AddCard({label, onPress}: {label: string; onPress(): void}) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().card}>
      <Icon name="add-circle-outline" size={22} color="link" />
      <Text variant="label" weight="medium" color="link" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accentSoft,
  },
}));
