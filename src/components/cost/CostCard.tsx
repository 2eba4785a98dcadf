import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ink, Tint} from '../../styles';
import {layout} from '../../styles';
import {
  Button,
  Icon,
  Row,
  Text,
  TitledCard,
  Touchable,
  Working,
  type IconName,
  type WorkingStep,
} from '../base';

interface Heading {
  icon: IconName;
  tint: Tint;
  title: string;
}

/** Leads to the input that a card rests on. */
interface InputLink {
  label: string;
  onPress(): void;
}

export function WorkingToggle({
  title,
  open,
  onChange,
  color = 'secondary',
}: {
  title: string;
  open: boolean;
  onChange(open: boolean): void;
  color?: Ink;
}) {
  const {t} = useTranslation();
  return (
    <Touchable
      label={`${t('common.working')}: ${title}`}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={layout.centred}>
      <Icon
        name={open ? 'information-circle' : 'information-circle-outline'}
        color={color}
      />
    </Touchable>
  );
}

interface CostCardProps extends Heading {
  note?: string;
  working(): WorkingStep[];
  input: InputLink;
  children: ReactNode;
}

export function CostCard({working, input, children, ...header}: CostCardProps) {
  const [open, setOpen] = useState(false);
  return (
    <TitledCard
      {...header}
      action={
        <WorkingToggle title={header.title} open={open} onChange={setOpen} />
      }>
      {open && (
        <>
          <Working steps={working()} />
          <Button small variant="soft" {...input} />
        </>
      )}
      {children}
    </TitledCard>
  );
}

/** Stands in for a card whose input is missing. */
export function CostPrompt({
  message,
  input,
  ...heading
}: Heading & {message: string; input: InputLink}) {
  return (
    <TitledCard {...heading}>
      <Text variant="small" color="secondary">
        {message}
      </Text>
      <Row>
        <Button small variant="soft" {...input} />
      </Row>
    </TitledCard>
  );
}
