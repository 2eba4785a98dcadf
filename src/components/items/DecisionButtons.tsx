import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useClock} from '../../hooks/useClock';
import {isWaiting} from '../../rules/cooling';
import type {OpenItem} from '../../rules/records';
import {space} from '../../styles';
import {Button, Row} from '../base';

export function DecisionButtons({
  item,
  onBuy,
  onGiveUp,
  onWhatIf,
}: {
  item: OpenItem;
  onBuy(): void;
  onGiveUp(): void;
  onWhatIf(): void;
}) {
  const {t} = useTranslation();
  const waiting = useClock(now => isWaiting(item, now));
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="outline"
          label={t('common.buy')}
          icon={waiting ? 'lock-closed-outline' : 'bag-check-outline'}
          disabled={waiting}
          onPress={onBuy}
        />
        <Button
          grow
          variant="good"
          label={t('common.giveUp')}
          icon="shield-checkmark-outline"
          onPress={onGiveUp}
        />
      </Row>
      <Row wrap style={styles.links}>
        {waiting && (
          <Button
            grow
            variant="link"
            label={t('decisions.buyAnyway')}
            onPress={onBuy}
          />
        )}
        <Button
          grow
          variant="link"
          label={t('whatIf.open')}
          icon="options-outline"
          onPress={onWhatIf}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: {marginTop: -space.xs, marginBottom: -space.sm, rowGap: 0},
});
