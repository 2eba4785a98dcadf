import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {layout, radius, space, themedStyles, type Tint} from '../../styles';
import {Row} from './Flex';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...props}: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function TouchableCard({style, ...props}: TouchableProps) {
  return <Touchable {...props} style={[useStyles().card, style]} />;
}

export function CardHeader({
  icon,
  tint,
  title,
  note,
  action,
}: {
  icon: IconName;
  tint: Tint;
  title: string;
  note?: string;
  action?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row gap="md">
      <IconBadge icon={icon} tint={tint} size={32} />
      <Row fill spread wrap style={styles.titles}>
        <Text variant="cardTitle" role="heading" style={layout.shrink}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" color="secondary" style={layout.shrink}>
            {note}
          </Text>
        ) : null}
      </Row>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

export function Divider({onBand}: {onBand?: boolean}) {
  const styles = useStyles();
  return <View style={onBand ? styles.bandRule : styles.rule} />;
}

const useStyles = themedStyles(({colors, shadows}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: shadows.card,
  },
  titles: {rowGap: 0},
  action: {marginHorizontal: -space.md, marginVertical: -6},
  rule: {height: 1, backgroundColor: colors.rule},
  bandRule: {height: 1, backgroundColor: colors.bandRule},
}));
