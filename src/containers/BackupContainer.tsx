import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function BackupContainer({navigation}: StackProps<'Backup'>) {
  return (
    <Screen title="Backup" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
