import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Bar, Button, Stack, ValueRow} from '../base';

interface JobProgressProps {
  label: string;
  percent: number;
  cancel(): void;
}

export function JobProgress({label, percent, cancel}: JobProgressProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <Stack
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}>
        <ValueRow label={label} value={format.percent(percent / 100)} />
        <Bar parts={[{value: percent, color: 'accent'}]} whole={100} />
      </Stack>
      <Button
        variant="link"
        label={t('common.cancel')}
        disabled={percent === 100}
        onPress={cancel}
      />
    </Stack>
  );
}
