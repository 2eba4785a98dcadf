import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ChoiceRow,
  ListGroup,
  ListRow,
  Mark,
  Notice,
  Row,
  Screen,
  SectionHeader,
  Stack,
  SwitchRow,
  Text,
} from '../components/base';
import type {Settings} from '../rules/records';
import {space} from '../styles';
import {APP_VERSION} from '../version';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGES = [
  {value: 'en', label: 'English'},
  {value: 'zh', label: '简体中文'},
] as const;

interface SettingsScreenProps {
  settings: Settings;
  hasPro: boolean;
  notificationsDenied: boolean;
  onChange(change: Partial<Settings>): void;
  onOpen(
    page: 'Profile' | 'Substitutes' | 'Budgets' | 'Paywall' | 'Backup',
  ): void;
  onOpenLegal(page: 'privacy' | 'terms'): void;
  onOpenSystemSettings(): void;
  onDeleteAll(): void;
  onMenu(): void;
}

export function SettingsScreen({
  settings,
  hasPro,
  notificationsDenied,
  onChange,
  onOpen,
  onOpenLegal,
  onOpenSystemSettings,
  onDeleteAll,
  onMenu,
}: SettingsScreenProps) {
  const {t} = useTranslation();
  const sameAsDevice = {value: 'system', label: t('settings.system')} as const;
  return (
    <Screen title={t('common.sections.Settings')} onMenu={onMenu}>
      <ListGroup>
        <ListRow
          icon={hasPro ? 'star' : 'star-outline'}
          tint="amber"
          label={t('settings.pro.title')}
          note={t(hasPro ? 'settings.pro.active' : 'settings.pro.offer')}
          onPress={() => onOpen('Paywall')}
        />
      </ListGroup>

      <SectionHeader title={t('settings.groups.money')} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          label={t('profile.title')}
          note={t('settings.profileNote')}
          onPress={() => onOpen('Profile')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          tint="amber"
          label={t('substitutes.title')}
          note={t('settings.substitutesNote')}
          onPress={() => onOpen('Substitutes')}
        />
        <ListRow
          icon="wallet-outline"
          tint="pink"
          label={t('common.sections.Budgets')}
          note={t('settings.budgetsNote')}
          onPress={() => onOpen('Budgets')}
        />
      </ListGroup>

      <SectionHeader title={t('settings.groups.reminders')} />
      {settings.notificationsOn && notificationsDenied && (
        <Notice
          icon="notifications-off-outline"
          tint="amber"
          message={t('settings.notifications.denied')}>
          <Row>
            <Button
              small
              variant="outline"
              label={t('common.openSettings')}
              onPress={onOpenSystemSettings}
            />
          </Row>
        </Notice>
      )}
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          tint="blue"
          label={t('settings.notifications.title')}
          note={t('settings.notifications.note')}
          checked={settings.notificationsOn}
          onChange={notificationsOn => onChange({notificationsOn})}
        />
        <SwitchRow
          icon="eye-off-outline"
          tint="blue"
          label={t('settings.hideWidgetAmount.title')}
          note={t('settings.hideWidgetAmount.note')}
          checked={settings.hideWidgetAmount}
          onChange={hideWidgetAmount => onChange({hideWidgetAmount})}
        />
      </ListGroup>

      <SectionHeader title={t('settings.groups.display')} />
      <ListGroup>
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.appearance.title')}
          options={[
            sameAsDevice,
            {value: 'light', label: t('settings.appearance.light')},
            {value: 'dark', label: t('settings.appearance.dark')},
          ]}
          value={settings.appearance}
          onChange={appearance => onChange({appearance})}
        />
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language')}
          options={[sameAsDevice, ...LANGUAGES]}
          value={settings.language}
          onChange={language => onChange({language})}
        />
      </ListGroup>

      <SectionHeader title={t('settings.groups.data')} />
      <ListGroup>
        <ListRow
          icon="archive-outline"
          tint="green"
          label={t('settings.backup.title')}
          note={t('settings.backup.note')}
          onPress={() => onOpen('Backup')}
        />
        <ListRow
          destructive
          icon="trash-outline"
          label={t('settings.deleteAll.action')}
          trailing={null}
          onPress={onDeleteAll}
        />
      </ListGroup>

      <SectionHeader title={t('settings.groups.about')} />
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          tint="grey"
          label={t('settings.privacy.title')}
          note={t('settings.privacy.note')}
          onPress={() => onOpenLegal('privacy')}
        />
        <ListRow
          icon="document-text-outline"
          tint="grey"
          label={t('settings.terms')}
          onPress={() => onOpenLegal('terms')}
        />
      </ListGroup>

      <Stack gap="xs" align="center" style={styles.imprint}>
        <Mark size={32} color="accent" />
        <Text weight="medium">{t('common.appName')}</Text>
        <Text variant="caption" color="secondary">
          {t('settings.version', {version: APP_VERSION})}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({imprint: {paddingTop: space.md}});
