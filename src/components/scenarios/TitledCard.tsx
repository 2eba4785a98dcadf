import type {ComponentProps, ReactNode} from 'react';
import {Card, CardHeader} from '../base';

export function TitledCard({
  children,
  ...header
}: ComponentProps<typeof CardHeader> & {children: ReactNode}) {
  return (
    <Card>
      <CardHeader {...header} />
      {children}
    </Card>
  );
}
