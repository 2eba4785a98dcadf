import type {ReactNode} from 'react';
import {layout} from '../../styles';
import {BandCard, Icon, Row, Text, type IconName} from '../base';

interface BandMessageProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function BandMessage({icon, title, children}: BandMessageProps) {
  return (
    <BandCard>
      <Row gap="md">
        <Icon name={icon} size={28} color="onBand" />
        <Text
          variant="title"
          weight="light"
          color="onBand"
          role="heading"
          style={layout.fill}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="onBand">
        {children}
      </Text>
    </BandCard>
  );
}
