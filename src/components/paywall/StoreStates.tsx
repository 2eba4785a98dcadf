import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout, useTheme} from '../../styles';
import {Button, Card, EmptyState, Text} from '../base';

export function StoreLoading() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card role="status" style={[layout.centred, styles.card]}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="label" color="secondary" align="center">
        {t('paywall.loading')}
      </Text>
    </Card>
  );
}

export function StoreDown({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <Card role="status" style={styles.card}>
      <EmptyState
        icon="cloud-offline-outline"
        tint="grey"
        title={t('paywall.outcome.unavailable')}
        message={t('paywall.unavailableHelp')}>
        <Button
          small
          variant="soft"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Card>
  );
}

// Equal heights keep the page still while a retry runs.
const styles = StyleSheet.create({card: {minHeight: 300, paddingVertical: 0}});
