import type {ComponentProps} from 'react';
import type {Ink, Tint} from '../../styles';
import {
  Bar,
  Icon,
  IconBadge,
  Pill,
  Row,
  Stack,
  Text,
  TouchableCard,
  ValueRow,
  type IconName,
} from '../base';

interface ProgressCardProps {
  name: string;
  icon: IconName;
  tint: Tint;
  status: string;
  statusColor?: Ink;
  share?: string;
  bar: ComponentProps<typeof Bar>;
  /** The figures under the two ends of the bar. */
  from: string;
  to: string;
  onPress(): void;
}

export function ProgressCard({
  name,
  icon,
  tint,
  status,
  statusColor,
  share,
  bar,
  from,
  to,
  onPress,
}: ProgressCardProps) {
  return (
    <TouchableCard
      label={name}
      accessibilityHint={[status, from, to].join('. ')}
      onPress={() => onPress()}>
      <Row gap="md">
        <IconBadge icon={icon} tint={tint} />
        <Stack fill gap="none">
          <Text weight="medium" numberOfLines={3}>
            {name}
          </Text>
          <Text
            variant="small"
            weight={statusColor && 'semibold'}
            color={statusColor ?? 'secondary'}>
            {status}
          </Text>
        </Stack>
        {share ? (
          <Pill tint={tint} label={share} />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Row>
      <Stack gap="xs">
        <Bar {...bar} />
        <ValueRow quiet variant="caption" label={from} value={to} />
      </Stack>
    </TouchableCard>
  );
}
