import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {Simulation} from '../../rules/cost/simulation';
import {layout, space, themedStyles, useDisplay} from '../../styles';
import {BandCard, Button, Figure, Row, Text, Working} from '../base';
import {WorkingToggle} from './CostCard';

const WORKING_DAYS = 20;
const HOURS_WIDTH = 130;

function WorkingMonth({share}: {share: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.days}>
      {Array.from({length: WORKING_DAYS}, (_, day) => {
        const worked = Math.min(1, share * WORKING_DAYS - day);
        return (
          <View key={day} style={styles.day}>
            {worked > 0 && (
              <View style={[styles.worked, {width: `${worked * 100}%`}]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

export function HoursHero({
  cost: {work, total},
  status,
  onProfile,
}: {
  cost: Simulation;
  status: ReactNode;
  onProfile(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {cramped, textScale} = useDisplay();
  const [open, setOpen] = useState(false);
  const title = t('cost.hours.title');
  const price = format.money(total);
  return (
    <BandCard role="group" aria-label={title}>
      {cramped && <Row>{status}</Row>}
      <Row spread wrap>
        <Text variant="overline" color="onBand">
          {work ? title : t('cost.price')}
        </Text>
        {!cramped && status}
      </Row>
      {work ? (
        <>
          <Row wrap align="baseline" style={styles.figures}>
            <View style={[layout.fill, {minWidth: HOURS_WIDTH * textScale}]}>
              <Figure color="onBand">{format.hours(work.hours)}</Figure>
            </View>
            <Text variant="heading" weight="regular" color="onBand">
              {price}
            </Text>
          </Row>
          {work.monthShare && (
            <WorkingMonth share={work.monthShare.toNumber()} />
          )}
          <Row style={styles.foot}>
            <Text variant="small" color="onBand" style={styles.share}>
              {work.monthShare?.lte(1) &&
                t('cost.hours.share', {
                  percent: format.percent(
                    work.monthShare,
                    work.monthShare.lt(0.01) ? 2 : 0,
                  ),
                })}
              {work.monthShare?.gt(1) &&
                t('cost.hours.months', {
                  months: format.number(work.monthShare, 1),
                })}
            </Text>
            <WorkingToggle
              title={title}
              color="onBand"
              open={open}
              onChange={setOpen}
            />
          </Row>
          {open && (
            <>
              <Working
                steps={[
                  {
                    label: t('cost.hours.working'),
                    sum: `${price} × ${format.number(work.wage.hours)} ÷ ${format.money(work.wage.pay)} = ${format.hours(work.hours)}`,
                  },
                ]}
              />
              <Button
                small
                variant="soft"
                label={t('cost.hours.input')}
                onPress={onProfile}
              />
            </>
          )}
        </>
      ) : (
        <>
          <Figure color="onBand">{price}</Figure>
          <Text variant="small" color="onBand">
            {t('cost.hours.prompt')}
          </Text>
          <Row>
            <Button
              small
              variant="soft"
              label={t('common.setUpProfile')}
              onPress={onProfile}
            />
          </Row>
        </>
      )}
    </BandCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  figures: {rowGap: 0, marginTop: -space.xs},
  days: {flexDirection: 'row', gap: 3},
  day: {
    flex: 1,
    height: 13,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.bandRule,
  },
  worked: {flex: 1, backgroundColor: colors.onBand},
  foot: {marginVertical: -space.md, marginRight: -space.md},
  share: {flex: 1, marginVertical: space.md},
}));
