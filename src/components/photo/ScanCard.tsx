import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Scan} from '../../hooks/usePriceScan';
import type {Money} from '../../rules/money';
import {useTheme} from '../../styles';
import {Button, Card, IconButton, Row, Stack, Text} from '../base';
import {FoundPrices} from './FoundPrices';
import {Picture} from './Picture';

const PREVIEW = {height: 168};

interface ScanCardProps {
  scan: Scan;
  itemHasPhoto: boolean;
  /** `keptUri` is the photo, where it is to stay with the item. */
  onChoose(price: Money, keptUri?: string): void;
  onAnother(): void;
  onClose(): void;
}

function useStatus(scan: Scan): {title: string; help?: string} {
  const {t} = useTranslation();
  if (scan.stage !== 'read') {
    return scan.stage === 'reading'
      ? {title: t('photo.reading'), help: t('photo.onDevice')}
      : {title: t('photo.unreadable')};
  }
  return scan.prices.length > 0
    ? {title: t('photo.tapPrice', {count: scan.prices.length})}
    : {title: t('photo.noPrice'), help: t('photo.noPriceHelp')};
}

/** Part of the page, because iOS cannot open a sheet while the photo picker is still closing. */
export function ScanCard({
  scan,
  itemHasPhoto,
  onChoose,
  onAnother,
  onClose,
}: ScanCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {title, help} = useStatus(scan);
  const reading = scan.stage === 'reading';
  const prices = scan.stage === 'read' ? scan.prices : [];
  return (
    <Card>
      <Row gap="md">
        {reading && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Stack fill gap="none" accessible role="status" aria-live="polite">
          <Text variant="cardTitle">{title}</Text>
          {help ? (
            <Text variant="small" color="secondary">
              {help}
            </Text>
          ) : null}
        </Stack>
        <View style={styles.close}>
          <IconButton
            icon="close-outline"
            color="secondary"
            label={t('photo.close')}
            onPress={onClose}
          />
        </View>
      </Row>
      {scan.stage !== 'unreadable' && (
        <Picture uri={scan.uri} fit="contain" size={PREVIEW} />
      )}
      {prices.length > 0 && (
        <FoundPrices
          prices={prices}
          itemHasPhoto={itemHasPhoto}
          onChoose={(price, keep) =>
            onChoose(price, keep ? scan.uri : undefined)
          }
        />
      )}
      {prices.length === 0 && !reading && (
        <Button
          small
          variant="soft"
          label={t('photo.another')}
          onPress={onAnother}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({close: {margin: -10}});
