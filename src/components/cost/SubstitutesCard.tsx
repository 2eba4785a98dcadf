import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Simulation} from '../../rules/cost/simulation';
import {
  layout,
  radius,
  themedStyles,
  typeScale,
  useDisplay,
} from '../../styles';
import {widestInEms} from '../../utils/textWidth';
import {Icon, Row, Text} from '../base';
import {substituteIcon} from '../settings/substituteIcon';
import {CostCard, CostPrompt} from './CostCard';
import {shortName} from '../../utils/shortName';

const NARROWEST_TILE = 76;
const ICON_ROOM = 26;

export function SubstitutesCard({
  cost: {substitutes, total},
  onEdit,
}: {
  cost: Simulation;
  onEdit(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {textScale} = useDisplay();
  const card = {
    icon: 'swap-horizontal-outline',
    tint: 'amber',
    title: t('cost.substitutes.title'),
    input: {label: t('cost.substitutes.input'), onPress: onEdit},
  } as const;
  if (substitutes.length === 0) {
    return <CostPrompt {...card} message={t('cost.substitutes.prompt')} />;
  }
  const widestCount =
    widestInEms(substitutes.map(({count}) => format.number(count))) *
    typeScale.title.fontSize;
  const flexBasis =
    Math.max(NARROWEST_TILE, widestCount + ICON_ROOM) * textScale;
  const working = () =>
    substitutes.map(({substitute, count}) => ({
      label: t('cost.substitutes.working'),
      sum: `${format.money(total)} ÷ ${format.money(substitute.unitPrice)} = ${format.number(count)} ${format.substitute(substitute, count)}`,
    }));
  return (
    <CostCard {...card} working={working}>
      <Row wrap align="stretch">
        {substitutes.map(({substitute, count}) => (
          <View
            key={substitute.id}
            accessible
            style={[styles.tile, {flexBasis}]}>
            <Row
              gap="xs"
              style={{minHeight: typeScale.title.lineHeight * textScale}}>
              {count > 0 && (
                <Icon
                  name={substituteIcon(substitute)}
                  size={18}
                  color="amber"
                />
              )}
              <Text
                variant={count > 0 ? 'title' : 'small'}
                style={layout.shrink}>
                {count > 0 ? format.number(count) : t('common.lessThanOne')}
              </Text>
            </Row>
            <Text variant="caption" color="secondary" align="center">
              {shortName(format.substitute(substitute, Math.max(1, count)))}
            </Text>
          </View>
        ))}
      </Row>
    </CostCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
