import type { ReactNode } from 'react';
import { Row } from './Row';

/** Two `half` feature cards of equal height. */
export function CardPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="ms" align="stretch" stackForLargeText>
      {children}
    </Row>
  );
}
