import {StatTile, StatTiles} from '../base';
import type {Breakdown, FigureView, ReportView} from './view';

interface FigureTilesProps extends Pick<ReportView, 'figures'> {
  onOpen(breakdown: Breakdown): void;
}

export function FigureTiles({figures, onOpen}: FigureTilesProps) {
  const tile = (figure: FigureView) => (
    <StatTile
      label={figure.title}
      value={figure.value}
      note={figure.note}
      onPress={
        figure.groups.some(({items}) => items.length > 0)
          ? () => onOpen(figure)
          : undefined
      }
    />
  );
  return (
    <>
      <StatTiles>
        {tile(figures.blocked)}
        {tile(figures.regret)}
      </StatTiles>
      <StatTiles>
        {tile(figures.blockRate)}
        {tile(figures.bought)}
      </StatTiles>
    </>
  );
}
