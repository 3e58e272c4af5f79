import type { Kit } from '@rowan/core/kits/kit';
import { hasReached } from '@rowan/core/kits/status';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GuideBody } from './GuideBody';
import { Help } from './Help';
import { pagesFor } from './pages';
import { WarmingTimer } from './WarmingTimer';

/** Every control is in the footer, in reach of the thumb of the one free hand. */
export function Guide({ kit }: { kit: Kit }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const pages = pagesFor(kit);
  const lastIndex = pages.length - 1;
  const isRecorded = hasReached(kit.status, 'collected');
  const [index, setIndex] = useState(isRecorded ? lastIndex : 0);
  const [warmUntil, setWarmUntil] = useState<Date | null>(null);
  const previous = (): void => setIndex(index - 1);
  useAndroidBack(index > 0 ? previous : undefined);

  const page = pages[index];
  if (!page) return null;
  const mustRecord = page.kind === 'label' && !isRecorded;

  const controls = (
    <>
      {page.kind === 'warm' && <WarmingTimer endsAt={warmUntil} onChange={setWarmUntil} />}
      {page.kind === 'blood' && <Help />}
      {mustRecord && (
        <Button label="Record my sample" onPress={() => router.push(`/kits/${kit.id}/label`)} />
      )}
      <Row>
        {index > 0 && (
          <IconButton
            variant="raised"
            size={52}
            icon="arrow-back"
            label="Previous step"
            onPress={previous}
          />
        )}
        <Button
          label={index === lastIndex ? 'Finish' : 'Next'}
          variant={mustRecord ? 'secondary' : 'primary'}
          onPress={index === lastIndex ? goBack : () => setIndex(index + 1)}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
  const counter = (
    <Text aria-hidden variant="captionStrong" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
      {index + 1}/{pages.length}
    </Text>
  );
  return (
    <Screen
      exit="close"
      progress={{ step: index + 1, total: pages.length }}
      right={counter}
      footer={controls}
    >
      <GuideBody kit={kit} page={page} />
    </Screen>
  );
}
