import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../styles';
import {Icon, ListGroup, ListRow, Notice, Stack, Text} from '../base';

export interface SmallPrintProps {
  onManage(): void;
  onLegal(page: 'terms' | 'privacy'): void;
}

export function SmallPrint({onManage, onLegal}: SmallPrintProps) {
  const {t} = useTranslation();
  return (
    <Stack gap="md" style={styles.block}>
      <Notice
        icon="heart-outline"
        tint="indigo"
        message={t('paywall.staysFree')}
      />
      <Text variant="caption" color="secondary" style={styles.renewal}>
        {t('paywall.renewal')}
      </Text>
      <ListGroup>
        <ListRow
          label={t('paywall.manage')}
          trailing={<Icon name="open-outline" size={18} color="secondary" />}
          onPress={onManage}
        />
        <ListRow
          label={t('legal.terms.title')}
          onPress={() => onLegal('terms')}
        />
        <ListRow
          label={t('legal.privacy.title')}
          onPress={() => onLegal('privacy')}
        />
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: {paddingTop: space.sm},
  renewal: {paddingHorizontal: space.xs},
});
