import {useTranslation} from 'react-i18next';
import type {ProStatus} from '../../rules/offers';
import {SCENARIO_TYPES, type ScenarioType} from '../../rules/records';
import {layout} from '../../styles';
import {BandCard, Divider, Icon, IconBadge, Row, Stack, Text} from '../base';
import {SCENARIO_LOOKS} from '../scenarios/scenarioLooks';

const POINTS = ['answer', 'detail', 'extra'] as const;

export function ScenarioPitch({type}: {type: ScenarioType}) {
  const {t} = useTranslation();
  return (
    <BandCard>
      <Stack gap="md">
        <Row gap="md">
          <IconBadge {...SCENARIO_LOOKS[type]} size={52} />
          <Stack fill gap="none">
            <Text
              variant="title"
              weight="light"
              color="onBand"
              role="heading"
              maxFontSizeMultiplier={1.4}>
              {t(`scenarios.${type}.title`)}
            </Text>
            <Text variant="small" color="onBand">
              {t(`scenarios.${type}.blurb`)}
            </Text>
          </Stack>
        </Row>
        <Divider onBand />
        <Stack>
          {POINTS.map(point => (
            <Row key={point} align="flex-start">
              <Icon name="checkmark" size={18} color="onBand" />
              <Text variant="small" color="onBand" style={layout.fill}>
                {t(`paywall.gives.${type}.${point}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Stack>
    </BandCard>
  );
}

export function ProPitch({pro}: {pro: ProStatus}) {
  const {t} = useTranslation();
  const member = pro !== 'none' && pro !== 'lapsed';
  const thanks = pro === 'subscribed' ? 'subscribed' : 'lifetime';
  return (
    <BandCard>
      <Stack gap="md">
        <Row>
          {SCENARIO_TYPES.map(type => (
            <IconBadge key={type} {...SCENARIO_LOOKS[type]} />
          ))}
        </Row>
        <Stack gap="xs">
          <Text
            variant="title"
            weight="light"
            color="onBand"
            role="heading"
            maxFontSizeMultiplier={1.4}>
            {t(member ? 'paywall.member.title' : 'paywall.pitch.title')}
          </Text>
          <Text variant="small" color="onBand">
            {t(member ? `paywall.member.${thanks}` : 'paywall.pitch.message')}
          </Text>
        </Stack>
      </Stack>
    </BandCard>
  );
}
