import type { Recipe } from '@rowan/core/content/item';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

function Ingredient({ text }: { text: string }): ReactNode {
  const [isReady, setIsReady] = useState(false);
  return (
    <Tappable
      role="checkbox"
      aria-label={text}
      aria-checked={isReady}
      onPress={() => setIsReady(!isReady)}
      style={styles.ingredient}
    >
      <CheckMark kind="checkbox" checked={isReady} />
      <Text color={isReady ? 'muted' : 'text'}>{text}</Text>
    </Tappable>
  );
}

export function RecipeMethod({ recipe: { ingredients, steps } }: { recipe: Recipe }): ReactNode {
  return (
    <>
      <Section title="Ingredients">
        <ListGroup>
          {ingredients.map((text, index) => (
            <Ingredient key={index} text={text} />
          ))}
        </ListGroup>
      </Section>
      <Section title="Method">
        {steps.map((text, index) => (
          <Card key={index} gap="xs" aria-label={`Step ${index + 1}. ${text}`}>
            <Text variant="label" color="accent">
              Step {index + 1}
            </Text>
            <Text>{text}</Text>
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
  },
});
