import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing, type DrawingName } from '@/components/brand/Drawing';
import { SPACE } from '@/constants/theme';
import { type Action, Button } from './Button';
import { Column } from './Column';
import { Intro } from './Intro';

interface Props {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: Action;
}

/** Centres itself in whatever room the screen has left. */
export function EmptyState({ drawing, title, message, action }: Props): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.state}>
      <Drawing name={drawing} />
      <Intro size="heading" align="center" title={title} message={message} />
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', maxWidth: 330, padding: SPACE.md },
});
