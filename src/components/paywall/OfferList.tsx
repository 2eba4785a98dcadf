import {useTranslation} from 'react-i18next';
import type {Offer} from '../../rules/offers';
import {isPack, type ProductKey} from '../../rules/products';
import type {ScenarioType} from '../../rules/records';
import {SectionHeader, Stack} from '../base';
import {OfferCard} from './OfferCard';

interface OfferListProps {
  offers: Offer[];
  scenario?: ScenarioType;
  chosen?: ProductKey;
  disabled: boolean;
  onPick(product: ProductKey): void;
}

export function OfferList({
  offers,
  scenario,
  chosen,
  disabled,
  onPick,
}: OfferListProps) {
  const {t} = useTranslation();
  const groups = [
    {
      title: t('paywall.groups.requested'),
      members: offers.filter(({product}) => product === scenario),
    },
    {
      title: t('paywall.groups.pro'),
      note: scenario === 'phone' ? t('paywall.groups.proOnly') : undefined,
      members: offers.filter(({product}) => !isPack(product)),
    },
    {
      title: t(scenario ? 'paywall.groups.otherPacks' : 'paywall.groups.packs'),
      members: offers.filter(
        ({product}) => isPack(product) && product !== scenario,
      ),
    },
  ].filter(({members}) => members.length > 0);
  return (
    <Stack gap="md" role="radiogroup" aria-label={t('paywall.groups.all')}>
      {groups.map(({title, note, members}) => (
        <Stack key={title}>
          <SectionHeader title={title} note={note} />
          {members.map(offer => (
            <OfferCard
              key={offer.product}
              offer={offer}
              chosen={offer.product === chosen}
              disabled={disabled}
              onPick={() => onPick(offer.product)}
            />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
