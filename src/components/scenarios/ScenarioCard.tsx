import {useTranslation} from 'react-i18next';
import type {ScenarioType} from '../../rules/records';
import {layout} from '../../styles';
import {Icon, IconBadge, Pill, Row, Stack, Text, TouchableCard} from '../base';
import {SCENARIO_LOOKS} from './scenarioLooks';

export function Lock() {
  const {t} = useTranslation();
  return (
    <Stack role="img" aria-label={t('scenarios.locked')}>
      <Icon name="lock-closed-outline" size={18} color="secondary" />
    </Stack>
  );
}

interface ScenarioCardProps {
  type: ScenarioType;
  locked: boolean;
  onPress(): void;
}

export function ScenarioCard({type, locked, onPress}: ScenarioCardProps) {
  const {t} = useTranslation();
  const title = t(`scenarios.${type}.title`);
  const blurb = t(`scenarios.${type}.blurb`);
  return (
    <TouchableCard
      label={title}
      accessibilityHint={locked ? `${t('scenarios.locked')}. ${blurb}` : blurb}
      onPress={onPress}>
      <Row gap="md">
        <IconBadge {...SCENARIO_LOOKS[type]} size={48} />
        <Stack fill gap="none">
          <Row wrap gap="xs">
            <Text weight="medium" style={layout.shrink}>
              {title}
            </Text>
            {type === 'phone' && (
              <Pill tint="amber" label={t('scenarios.pro')} />
            )}
          </Row>
          <Text variant="small" color="secondary">
            {blurb}
          </Text>
        </Stack>
        {locked ? (
          <Lock />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Row>
    </TouchableCard>
  );
}
