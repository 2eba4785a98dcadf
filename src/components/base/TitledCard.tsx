import type {ComponentProps, ReactNode} from 'react';
import {CardHeader, Card} from './Card';

export function TitledCard({
  children,
  ...header
}: ComponentProps<typeof CardHeader> & {children: ReactNode}) {
  return (
    <Card role="group" aria-label={header.title}>
      <CardHeader {...header} />
      {children}
    </Card>
  );
}
