import { getMarker, isCalculated } from '@rowan/core/markers/catalogue';
import type { Marker } from '@rowan/core/markers/marker';
import { withMarkers, withoutMarkers } from '@rowan/core/markers/selection';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column } from '@/components/ui/Column';
import { listStyles } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { MarkerSelection } from './selection';

export function MarkerRow({
  marker,
  chosen,
  onChange,
}: MarkerSelection & { marker: Marker }): ReactNode {
  const { code, shortName, description, inputs } = marker;
  const checked = chosen.includes(code);
  const isFree = isCalculated(code);
  const inputNames = inputs.map((input) => getMarker(input).shortName).join(' + ');

  function toggle(): void {
    if (!checked) onChange(withMarkers(chosen, [code]));
    else if (isFree) toast(`${shortName} comes free with the markers you've chosen.`, 'info');
    else onChange(withoutMarkers(chosen, [code]));
  }

  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={toggle} style={listStyles.row}>
      <CheckMark kind="checkbox" checked={checked} />
      <Column gap="xxs" grow>
        <Row>
          <Text variant="bodyStrong" grow>
            {shortName}
          </Text>
          <Text variant="smallStrong" color={isFree ? 'accent' : 'text'}>
            {isFree ? checked && 'Included' : formatPounds(marker.priceGbp)}
          </Text>
        </Row>
        <Text variant="small" color="muted">
          {description}
        </Text>
        {isFree && <Text variant="caption" color="accent">{`Free with ${inputNames}`}</Text>}
      </Column>
    </Tappable>
  );
}
