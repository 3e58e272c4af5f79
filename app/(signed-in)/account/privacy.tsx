import type { ReactNode } from 'react';
import { PRIVACY_FACTS } from '@/components/account/privacyFacts';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <Intro
        title="Your health is your business"
        message="We use your data to run your tests and give you advice. We never sell it, and the app has no adverts or trackers."
      />
      {PRIVACY_FACTS.map(({ heading, facts }) => (
        <ListGroup key={heading} title={heading}>
          {facts.map((fact) => (
            <ListRow key={fact.title} {...fact} />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
