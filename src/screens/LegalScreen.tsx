import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BandCard,
  Card,
  Divider,
  Icon,
  Screen,
  Stack,
  Text,
} from '../components/base';

const ICONS = {
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
} as const;

type LegalPage = keyof typeof ICONS;

export function LegalScreen({page, onBack}: {page: LegalPage; onBack(): void}) {
  const {t} = useTranslation();
  const sections = t(`legal.${page}.sections`, {returnObjects: true});
  return (
    <Screen
      title={t(`legal.${page}.title`)}
      onBack={onBack}
      hero={
        <BandCard>
          <Icon name={ICONS[page]} size={28} color="onBand" />
          <Text variant="heading" weight="regular" color="onBand">
            {t(`legal.${page}.summary`)}
          </Text>
        </BandCard>
      }>
      <Card>
        {sections.map(({heading, text}, index) => (
          <Fragment key={heading}>
            {index > 0 && <Divider />}
            <Stack gap="xs">
              <Text variant="cardTitle" role="heading">
                {heading}
              </Text>
              <Text variant="label" color="secondary">
                {text}
              </Text>
            </Stack>
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
