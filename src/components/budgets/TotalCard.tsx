import {layout} from '../../styles';
import {BandCard, Divider, Figure, Row, Stack, Text} from '../base';

interface TotalCardProps {
  title: string;
  figure: string;
  notes: readonly string[];
}

export function TotalCard({title, figure, notes}: TotalCardProps) {
  return (
    <BandCard>
      <Stack gap="none">
        <Text variant="overline" color="onBand">
          {title}
        </Text>
        <Figure color="onBand">{figure}</Figure>
      </Stack>
      <Divider onBand />
      <Row spread wrap>
        {notes.map(note => (
          <Text key={note} variant="small" color="onBand" style={layout.shrink}>
            {note}
          </Text>
        ))}
      </Row>
    </BandCard>
  );
}
