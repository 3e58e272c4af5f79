import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tips } from './Tips';

const TOPICS = [
  {
    label: 'Blood has stopped',
    title: 'If the blood stops',
    tips: [
      'Wipe the spot firmly with a clean tissue. That often starts it again.',
      'Let your arm hang down for a few seconds, then stroke slowly from your palm.',
      'Still nothing? Warm your hand again, clean another finger and use a new lancet. Carry on with the same tube.',
    ],
    note: "If you can't reach the line, mix and post what you have. The lab will test what it can.",
  },
  {
    label: 'I feel faint',
    title: 'Stop, and sit or lie down',
    tips: [
      'Lie down with your legs raised. If you can only sit, lower your head between your knees.',
      "Press a tissue on your finger, and call to someone if you aren't alone.",
      'Sip some water, and get up slowly once it has passed. Your sample can wait.',
    ],
    note: "Call NHS 111 if you fainted or it doesn't pass. Call 999 for chest pain or trouble breathing, or if someone can't be woken within a minute.",
  },
];

export function Help(): ReactNode {
  const [topic, setTopic] = useState<(typeof TOPICS)[number] | null>(null);
  const close = (): void => setTopic(null);
  return (
    <Row wrap>
      {TOPICS.map((choice) => (
        <Button
          key={choice.label}
          compact
          variant="secondary"
          label={choice.label}
          onPress={() => setTopic(choice)}
          style={{ flexGrow: 1 }}
        />
      ))}
      {topic && (
        <Sheet
          visible
          title={topic.title}
          onClose={close}
          footer={<Button label="Back to the guide" onPress={close} />}
        >
          <Tips tips={topic.tips} />
          <Notice message={topic.note} />
        </Sheet>
      )}
    </Row>
  );
}
